// One test file for all flows, since each file loads React Native and the server anew, twice.
import { readdirSync } from 'node:fs';
import path from 'node:path';

for (const file of readdirSync(path.join(__dirname, 'flows'))) {
  describe(path.parse(file).name, () => void require(`./flows/${file}`));
}

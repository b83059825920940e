import { test } from 'node:test';
import { RuleTester } from 'eslint';
import rule from './listedIconsRule.cjs';

const languageOptions = { parserOptions: { ecmaFeatures: { jsx: true } } };

test('lint refuses an icon that is not listed, and no other text', () => {
  new RuleTester({ languageOptions }).run('listed', rule, {
    valid: [
      "const credits = { icons: 'Icons: Ionicons' };",
      '<Icon name="add" color="pizza" />',
      '<TextField name="pizza" />',
      "<Button icon={kind === 'pizza' ? 'add' : 'close'} />",
    ],
    invalid: [
      '<Icon name="pizza" />',
      "<Button icon={on ? 'add' : 'pizza'} />",
      '<Screen backIcon="pizza" />',
      "const tab = { icon: 'pizza' };",
      "const TONE_ICONS = { good: 'pizza' };",
      "function Tile({ icon = 'pizza' }) {}",
      "link('pizza-outline');",
    ].map((code) => ({ code, errors: [{ messageId: 'unlisted' }] })),
  });
});

// Runs before the app's other modules, so that the browser fetches the texts and opens the
// database while they load. Whatever fails here is asked for again, and reported then.
import './sharedChunk.web';
import { firstSpoken } from './i18n';
import { languageWishes } from './languageWishes';
import { storage } from './storage';
import { loadFirstTexts } from './texts';

const fetchTexts = async () => loadFirstTexts(firstSpoken(languageWishes()));

Promise.allSettled([fetchTexts(), storage.get('')]);

import { useAccountLanguage } from '../../../hooks/account/useLanguage';

export default function LanguageKeeper() {
  useAccountLanguage();
  return null;
}

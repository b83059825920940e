import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { errorText } from '../utils/i18n';

/** `question` is the open dialog; `sheets` are the ids of the open sheets, topmost last. */
export const useDialogs = create(() => ({ question: null, sheets: [] }));

let lastId = 0;

function ask(question, dismissal) {
  useDialogs.getState().question?.dismiss();
  return new Promise((resolve) => {
    const id = ++lastId;
    const answer = (value) => {
      if (useDialogs.getState().question?.id === id) useDialogs.setState({ question: null });
      resolve(value);
    };
    useDialogs.setState({
      question: { ...question, id, answer, dismiss: () => answer(dismissal) },
    });
  });
}

/** Resolves to whether the user agreed. */
export const confirm = (options) => ask(options, false);

/** Resolves to the trimmed text, or to null when the user backs out. */
export const prompt = (options) => ask({ required: true, ...options, wantsText: true }, null);

export function toast(message, { title, tone = 'good', icon, action, onPress } = {}) {
  const needsTime = tone === 'bad' || action || onPress;
  AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message);
  Toast.show({
    type: 'message',
    visibilityTime: needsTime ? 7000 : 3500,
    props: { message, title, tone, icon, action, onPress },
  });
}

export const showError = (error) => toast(errorText(error), { tone: 'bad' });

import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { errorText } from '../utils/i18n';

/** The open dialog, the ids of the open sheets (topmost last), and the toast that is showing. */
export const useDialogs = create(() => ({ question: null, sheets: [], toast: null }));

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

/** Resolves to whether the user agreed, or to the `answer` of a `third: { label, answer }`. */
export const confirm = (options) => ask(options, false);

/** Resolves to the trimmed text, or to null when the user backs out. */
export const prompt = (options) => ask({ required: true, ...options, wantsText: true }, null);

/** Gives the current toast to the topmost `ToastHost`. */
export function raiseToast() {
  const { toast: current } = useDialogs.getState();
  if (!current) return;
  const needsTime = current.tone === 'bad' || current.action || current.onPress;
  Toast.show({
    type: 'message',
    visibilityTime: needsTime ? 7000 : 3500,
    props: current,
    onHide: () =>
      useDialogs.setState((state) => (state.toast === current ? { toast: null } : state)),
  });
}

export function toast(message, { title, tone = 'good', icon, action, onPress } = {}) {
  AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message);
  useDialogs.setState({ toast: { id: ++lastId, message, title, tone, icon, action, onPress } });
  raiseToast();
}

export const showError = (error) => toast(errorText(error), { tone: 'bad' });

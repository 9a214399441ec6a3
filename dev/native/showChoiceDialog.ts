import { Alert } from 'react-native';
import type { ShowChoiceDialog } from '../fakes/choiceDialog';

/** Android shows at most three buttons, so `labels` has at most two. */
export const showChoiceDialog: ShowChoiceDialog = (title, labels) =>
  new Promise((resolve) => {
    Alert.alert(title, undefined, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(undefined) },
      ...labels.map((label) => ({ text: label, onPress: () => resolve(label) })),
    ]);
  });

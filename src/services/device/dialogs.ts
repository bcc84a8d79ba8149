import { Alert } from 'react-native';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  /** Asks before a destructive action. Resolves to true if the user confirms. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export const nativeDialogs: Dialogs = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};

import { BackHandler } from 'react-native';

/** Has no effect on iOS, which has no back button. */
export function interceptBackButton(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}

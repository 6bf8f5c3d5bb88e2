import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Sign-in's steps are not on a stack, so Android's back button would otherwise leave the app. */
export function useAndroidBack(onBack: () => void) {
  useEffect(() => {
    if (Platform.OS === 'android') {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }
  }, [onBack]);
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';

import { WorkoutEditor } from '@/components/editor/WorkoutEditor';
import { useAppContext } from '@/store/selectors';
import { prefetchEditorData } from '@/usecases/workout/editorData';

/** With Metro's inline requires, each function evaluates the module that it refers to. */
const MODULE_LOADERS = [() => KeyboardProvider, () => KeyboardAwareScrollView, () => WorkoutEditor];

/** Loads the editor's code and data in idle time, so that Add displays the form in one render. */
export function useEditorPreload(isEnabled: boolean): void {
  const context = useAppContext();

  useEffect(() => {
    if (!isEnabled) return;
    const handles = MODULE_LOADERS.map((loadModule) => requestIdleCallback(loadModule));
    return () => handles.forEach((handle) => cancelIdleCallback(handle));
  }, [isEnabled]);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      const schedulePrefetch = (): number => requestIdleCallback(() => prefetchEditorData(context));
      let handle = schedulePrefetch();
      const unsubscribe = context.storage.subscribe(() => {
        cancelIdleCallback(handle);
        handle = schedulePrefetch();
      });
      return () => {
        unsubscribe();
        cancelIdleCallback(handle);
      };
    }, [context, isEnabled]),
  );
}

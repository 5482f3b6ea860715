import { useNavigation } from '@react-navigation/native';

import { useStores } from '@/hooks/use-app-context';
import type { EditorTool } from '@/types/editor';

/** Returns a function that goes back to the editor, showing the master map with `tool` armed. */
export function useReturnWithTool() {
  const navigation = useNavigation();
  const { editorStore } = useStores();
  return (tool: EditorTool) => {
    const { showCourse, armTool } = editorStore.getState();
    showCourse(null);
    armTool(tool);
    navigation.goBack();
  };
}

import { StyleSheet, View } from 'react-native';

import { ControlPanels } from '@/components/features/control/control-panels';
import { CoursePanels } from '@/components/features/course/course-panels';
import { EditorCanvas } from '@/components/features/editor/editor-canvas';
import { BottomDock, SideDock } from '@/components/features/editor/editor-dock';
import { EditorTopBar } from '@/components/features/editor/editor-top-bar';
import { OverlayPanels } from '@/components/features/overlay/overlay-panels';
import { BarTextScope, ScreenFrame } from '@/components/ui';
import { useEditor } from '@/hooks/editor/use-editor';

export function EditorScreen() {
  const { mapId, isDockBeside } = useEditor();
  // The map may be closed while this screen is still animating out.
  if (mapId === null) return null;

  return (
    <ScreenFrame key={mapId} layout="fill" topBar={<EditorTopBar />}>
      <View style={styles.workspace}>
        <BarTextScope>
          <EditorCanvas hasPrompts={!isDockBeside} />
        </BarTextScope>
        <ControlPanels />
        <CoursePanels />
        <OverlayPanels />
        <BarTextScope>{isDockBeside && <SideDock />}</BarTextScope>
      </View>
      <BarTextScope>{!isDockBeside && <BottomDock />}</BarTextScope>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ workspace: { flex: 1, flexDirection: 'row' } });

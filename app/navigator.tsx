import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ScreenScope } from '@/components/features/shell/screen-scope';
import type { RouteParams } from '@/types/navigation';

import { AboutScreen } from './about';
import { AnswerCardScreen } from './answer-card';
import { ButterflyOrdersScreen } from './butterfly-orders';
import { CalibrationScreen } from './calibration';
import { ClassSetScreen } from './class-set';
import { ControlTableScreen } from './control-table';
import { CourseCheckScreen } from './course-check';
import { CourseImportScreen } from './course-import';
import { EditorScreen } from './editor';
import { ExerciseScreen } from './exercise';
import { ExportScreen } from './export';
import { HomeScreen } from './home';
import { ImageImportScreen } from './image-import';
import { KitScreen } from './kit';
import { LayoutScreen } from './layout';
import { LessonPackScreen } from './lesson-pack';
import { NewEditionScreen } from './new-edition';
import { PostRegisterScreen } from './post-register';
import { PunchEditorScreen } from './punch-editor';
import { PunchLibraryScreen } from './punch-library';
import { RecentlyDeletedScreen } from './recently-deleted';
import { ReprintScreen } from './reprint';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator() {
  return (
    <Stack.Navigator
      initialRouteName="Home"
      screenOptions={{ headerShown: false }}
      screenLayout={({ navigation, children }) => (
        <ScreenScope navigation={navigation}>{children}</ScreenScope>
      )}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="PunchLibrary" component={PunchLibraryScreen} />
      <Stack.Screen name="PunchEditor" component={PunchEditorScreen} />
      <Stack.Screen name="Reprint" component={ReprintScreen} />
      <Stack.Screen name="Kit" component={KitScreen} />
      <Stack.Screen name="CourseCheck" component={CourseCheckScreen} />
      <Stack.Screen name="ControlTable" component={ControlTableScreen} />
      <Stack.Screen name="PostRegister" component={PostRegisterScreen} />

      {/* On iOS the back swipe would take over a drag on the canvas or preview of these screens. */}
      <Stack.Group screenOptions={{ gestureEnabled: false }}>
        <Stack.Screen name="ImageImport" component={ImageImportScreen} />
        <Stack.Screen name="CourseImport" component={CourseImportScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen name="NewEdition" component={NewEditionScreen} />
        <Stack.Screen name="Layout" component={LayoutScreen} />
        <Stack.Screen name="AnswerCard" component={AnswerCardScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="LessonPack" component={LessonPackScreen} />
        <Stack.Screen name="ClassSet" component={ClassSetScreen} />
        <Stack.Screen name="Exercise" component={ExerciseScreen} />
        <Stack.Screen name="ButterflyOrders" component={ButterflyOrdersScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

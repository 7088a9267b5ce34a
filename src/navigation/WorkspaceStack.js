import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTE_NAMES } from '../constants/routeNames';
import { renderScreenLayout } from '../context/ScreenFocusContext';
import { useWorkspace } from '../context/WorkspaceContext';
import { useIsOnline } from '../hooks/deviceStatus';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useMatterDirectory } from '../hooks/useMatterDirectory';
import { useRealtimeUpdates } from '../hooks/useRealtimeUpdates';
import { useUnsavedEditCleanup } from '../hooks/useUnsavedEditCleanup';
import { useUsageReporting } from '../hooks/useUsageReporting';
import { selectLanguage } from '../locales/i18n';
import CaptureScreen from '../screens/Capture/CaptureScreen';
import DraftReviewScreen from '../screens/DraftReview/DraftReviewScreen';
import DraftVersionsScreen from '../screens/DraftReview/versions/DraftVersionsScreen';
import FeeNoteScreen from '../screens/Fees/FeeNoteScreen';
import MatterImportScreen from '../screens/MatterImport/MatterImportScreen';
import MatterDetailScreen from '../screens/Matters/MatterDetailScreen';
import MatterFormScreen from '../screens/Matters/MatterFormScreen';
import PdfPreviewScreen from '../screens/PdfPreview/PdfPreviewScreen';
import DataExportScreen from '../screens/Privacy/DataExportScreen';
import DeleteAccountScreen from '../screens/Privacy/DeleteAccountScreen';
import SearchScreen from '../screens/Search/SearchScreen';
import SendScreen from '../screens/Send/SendScreen';
import TemplateFormScreen from '../screens/Templates/TemplateFormScreen';
import VocabularyScreen from '../screens/Vocabulary/VocabularyScreen';
import { AccountSettingsStack } from './AccountSettingsStack';
import { WorkspaceDrawer } from './WorkspaceDrawer';

const Stack = createNativeStackNavigator();

/** A component of its own, so that these subscriptions do not re-render the navigator. */
function WorkspaceEffects() {
  const { t } = useTranslation();
  const { jurisdiction } = useWorkspace().workspace;
  useEffect(() => {
    selectLanguage(jurisdiction);
  }, [jurisdiction]);
  useAnnouncement(!useIsOnline() && t('offline.title'));
  useRealtimeUpdates();
  useUnsavedEditCleanup();
  useUsageReporting();
  // Keeps the offline copy that the matter picker reads up to date.
  useMatterDirectory();
  return null;
}

export function WorkspaceStack() {
  return (
    <>
      <WorkspaceEffects />
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTE_NAMES.drawer} component={WorkspaceDrawer} />
        <Stack.Screen name={ROUTE_NAMES.accountSettings} component={AccountSettingsStack} />
        <Stack.Screen name={ROUTE_NAMES.capture} component={CaptureScreen} />
        <Stack.Screen name={ROUTE_NAMES.draftReview} component={DraftReviewScreen} />
        <Stack.Screen name={ROUTE_NAMES.draftVersions} component={DraftVersionsScreen} />
        <Stack.Screen name={ROUTE_NAMES.send} component={SendScreen} />
        <Stack.Screen name={ROUTE_NAMES.pdfPreview} component={PdfPreviewScreen} />
        <Stack.Screen name={ROUTE_NAMES.search} component={SearchScreen} />
        <Stack.Screen name={ROUTE_NAMES.matterDetail} component={MatterDetailScreen} />
        <Stack.Screen name={ROUTE_NAMES.matterForm} component={MatterFormScreen} />
        <Stack.Screen name={ROUTE_NAMES.matterImport} component={MatterImportScreen} />
        <Stack.Screen name={ROUTE_NAMES.feeNote} component={FeeNoteScreen} />
        <Stack.Screen name={ROUTE_NAMES.templateForm} component={TemplateFormScreen} />
        <Stack.Screen name={ROUTE_NAMES.vocabulary} component={VocabularyScreen} />
        <Stack.Screen name={ROUTE_NAMES.dataExport} component={DataExportScreen} />
        <Stack.Screen name={ROUTE_NAMES.deleteAccount} component={DeleteAccountScreen} />
      </Stack.Navigator>
    </>
  );
}

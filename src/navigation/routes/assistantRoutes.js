import AiDraftListScreen from '@screens/App/Assistant/AiDraftListScreen';
import AiDraftScreen from '@screens/App/Assistant/AiDraftScreen';

export const assistantRoutes = [
  { name: 'AiDraft', component: AiDraftScreen },
  { name: 'AiDraftList', component: AiDraftListScreen },
];

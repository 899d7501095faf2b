import { useState } from 'react';

import { ChatView } from '../chat';
import { Screen } from '../design';
import type { RootScreenProps } from '../navigation/types';
import { ReportSheet, type ReportTarget } from '../reports';

export function ChatScreen({ route }: RootScreenProps<'Chat'>) {
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const params = route.params ?? {};
  // Navigating to Chat while it is on top changes only the params, which must start it afresh.
  return (
    <Screen testID="chat-screen">
      <ChatView
        key={JSON.stringify(params)}
        params={params}
        onReport={id => setReportTarget({ type: 'message', id })}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </Screen>
  );
}

import type { IncidentType } from '@safety/core/incidents/model';
import { useEffect, useState } from 'react';

import { useNow } from '@hooks/useNow';
import { goBack } from '@lib/navigation/links';
import type { ScreenProps } from '@lib/navigation/routes';
import { refreshPosition } from '@stores/position';
import { useUnsentReports } from '@stores/reports/pending';

import { DetailsStep } from './report/DetailsStep';
import { TypeStep } from './report/TypeStep';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const refused = useUnsentReports().find(({ id, refusal }) => refusal && id === route.params?.editId);
  const [type, setType] = useState<IncidentType | undefined>(refused?.payload.type);
  const now = useNow();
  // A phone that stands still may report no fixes, so one is asked for, and never waited for.
  useEffect(() => void refreshPosition(), [now]);

  if (!type) return <TypeStep now={now} canHold={!refused} onChoose={setType} onClose={goBack} />;
  return (
    <DetailsStep
      type={type}
      editId={refused?.id}
      now={now}
      onBack={() => setType(undefined)}
      onClose={goBack}
    />
  );
}

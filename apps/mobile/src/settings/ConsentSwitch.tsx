import { useTranslation } from 'react-i18next';

import { Card, ListRow, Notice, Switch } from '../design';
import { useErrorMessage } from '../i18n';
import {
  selectHasAiConsent,
  updateUser,
  useAppDispatch,
  useAppSelector,
  useAsyncAction,
} from '../state';

export function ConsentSwitch() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const hasAiConsent = useAppSelector(selectHasAiConsent);
  const { run, error } = useAsyncAction();
  const label = t('privacy.consent.switch');

  return (
    <>
      <Card isList>
        <ListRow
          title={label}
          subtitle={t('privacy.consent.switchDescription')}
          trailing={
            <Switch
              testID="consent-switch"
              label={label}
              value={hasAiConsent}
              onValueChange={value => run(() => dispatch(updateUser({ hasAiConsent: value })))}
            />
          }
        />
      </Card>
      {error !== null && <Notice tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, ErrorView, Screen } from '../components';
import { selectRallyStatus } from '../redux';

function ErrorDetail({ error }) {
  return (
    <AppText variant="caption" align="center" selectable>
      {error.message}
    </AppText>
  );
}

export function DatabaseErrorScreen({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorView
        title={t('errors.databaseTitle')}
        body={t('errors.databaseBody')}
        onRetry={onRetry}
      >
        <ErrorDetail error={error} />
      </ErrorView>
    </Screen>
  );
}

/** Replaces the screens after a render error. The recorder is independent of React and continues. */
export function RenderErrorScreen({ error, resetErrorBoundary }) {
  const { t } = useTranslation();
  const isCounting = useSelector(selectRallyStatus) === 'running';
  return (
    <Screen>
      <ErrorView
        title={t('errors.renderTitle')}
        body={t(isCounting ? 'errors.renderBodyCounting' : 'errors.renderBody')}
        onRetry={resetErrorBoundary}
      >
        <ErrorDetail error={error} />
      </ErrorView>
    </Screen>
  );
}

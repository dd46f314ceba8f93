import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import {
  DeleteRallyDialog,
  QueryView,
  Screen,
  ScreenHeader,
  StateView,
  useContentStyle,
} from '../../components';
import { useRallyListQuery } from '../../redux';
import { colors } from '../../theme';
import { RallyRow } from './RallyRow';

function EmptyHistory() {
  const { t } = useTranslation();
  const illustration = (
    <Svg width={130} height={170} aria-hidden>
      <Path
        d="M22 152C40 128 66 132 56 106S40 78 66 80S84 58 74 46S112 52 108 30S92 20 90 10"
        fill="none"
        stroke={colors.outline}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeDasharray="0.5 10"
      />
      <Circle cx={22} cy={152} r={8} fill={colors.primary} />
    </Svg>
  );
  return (
    <StateView
      illustration={illustration}
      title={t('history.emptyTitle')}
      body={t('history.emptyBody')}
    />
  );
}

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const ralliesQuery = useRallyListQuery();
  const contentStyle = useContentStyle();
  const [rallyToDelete, setRallyToDelete] = useState(null);

  function openRally({ id, status }) {
    if (status === 'ended') navigation.navigate('RallyDetail', { rallyId: id });
    else navigation.navigate('Cockpit');
  }

  function renderRallies(rallies) {
    if (rallies.length === 0) return <EmptyHistory />;
    return (
      <FlatList
        data={rallies}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => (
          <RallyRow rally={item} onOpen={openRally} onDelete={setRallyToDelete} />
        )}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('history.title')} />
      <QueryView query={ralliesQuery}>{renderRallies}</QueryView>
      {rallyToDelete ? (
        <DeleteRallyDialog rally={rallyToDelete} onClose={() => setRallyToDelete(null)} />
      ) : null}
    </Screen>
  );
}

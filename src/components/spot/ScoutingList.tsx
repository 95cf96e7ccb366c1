import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SIGN_TYPE_ICONS } from '../../data/enumLabels';
import { capitalizeFirst } from '../../domain/text';
import { useListSignsInfiniteQuery } from '../../store/fieldRecordEndpoints';
import { SIGN_TYPES, type SignType } from '../../types/enums';
import { ChoiceChip } from '../common/ChoiceChip';
import { FloatingAddButton } from '../common/FloatingAddButton';
import { HorizontalStrip } from '../common/HorizontalStrip';
import { MessageState } from '../common/MessageState';
import { listStyles } from '../common/PagedList';
import { PagedSignList } from '../fieldRecord/PagedSignList';

export function ScoutingList(): ReactElement {
  const navigation = useNavigation();
  const [selectedType, setSelectedType] = useState<SignType | null>(null);
  const signsQuery = useListSignsInfiniteQuery({ type: selectedType });
  const hasNoSign = selectedType === null && signsQuery.currentData?.pages[0]?.items.length === 0;
  const addSign = (): void => navigation.navigate('SignEditor', {});

  const typeFilter = (
    <View style={listStyles.row}>
      <HorizontalStrip>
        <ChoiceChip
          role="radio"
          label="All sign"
          isSelected={selectedType === null}
          onPress={() => setSelectedType(null)}
        />
        {SIGN_TYPES.map(type => (
          <ChoiceChip
            key={type}
            role="radio"
            label={capitalizeFirst(type)}
            icon={{ game: SIGN_TYPE_ICONS[type] }}
            isSelected={type === selectedType}
            onPress={() => setSelectedType(type)}
          />
        ))}
      </HorizontalStrip>
    </View>
  );
  const emptyState = selectedType ? (
    <MessageState
      icon={{ game: SIGN_TYPE_ICONS[selectedType] }}
      iconColor="sign"
      title="None of that kind"
      message="Pick another kind of sign, or add what you've found."
    />
  ) : (
    <MessageState
      icon={{ game: 'deer-track' }}
      iconColor="sign"
      title="No sign yet"
      message="Pin the rubs, scrapes, beds and tracks you find, and watch the movement take shape on the map."
      action={{ label: 'Add your first sign', icon: 'plus', onPress: addSign }}
    />
  );

  return (
    <>
      <PagedSignList query={signsQuery} header={hasNoSign ? undefined : typeFilter} emptyState={emptyState} />
      {!hasNoSign && <FloatingAddButton label="New sign" onPress={addSign} />}
    </>
  );
}

import { StyleSheet, View } from 'react-native';
import { KIND_LOOKS, streetOf, useKindName } from '../../entities/meter/describe';
import { useMeter } from '../../entities/meter/hooks';
import { space } from '../../shared/theme/palette';
import { Icon } from '../../shared/ui/Icon';
import { Page } from '../../shared/ui/Page';
import { QueryView } from '../../shared/ui/states';
import { Text } from '../../shared/ui/Text';
import { TimelineView } from './TimelineView';

/** A page about one meter's consumption: which meter it is, then `Content` with its timeline. */
export function MeterPage({ title, meterId, Content }) {
  const kindName = useKindName();
  return (
    <Page title={title}>
      <QueryView query={useMeter(meterId)}>
        {(meter) => (
          <>
            <View style={styles.identity}>
              <Icon
                name={KIND_LOOKS[meter.kind].icon}
                tone={KIND_LOOKS[meter.kind].tone}
                size={16}
              />
              <Text
                variant="label"
                style={styles.words}
              >{`${kindName(meter.kind)} • ${streetOf(meter)}`}</Text>
            </View>
            <TimelineView meter={meter}>
              {(timeline) => <Content meter={meter} timeline={timeline} />}
            </TimelineView>
          </>
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { zagrebDay } from '@utility-account/rules/calendar.js';
import { ActivityIndicator } from 'react-native-paper';
import { SupplierContact } from '../../entities/supplier/SupplierContact';
import { useOnline } from '../../shared/api/online';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { EmptyState, QueryView } from '../../shared/ui/states';
import { Text } from '../../shared/ui/Text';
import { useOpenDocument, useSolar } from './hooks';
import { texts } from './texts';
import { Timeline } from './Timeline';

function DocumentRow({ document }) {
  const format = useFormat();
  const { mutate, isPending } = useOpenDocument();
  return (
    <ListRow
      testID="solar-document"
      icon="document-text-outline"
      title={document.name}
      detail={format.day(zagrebDay(document.createdAt))}
      trailing={isPending ? <ActivityIndicator aria-hidden /> : undefined}
      aria-busy={isPending}
      disabled={!useOnline() || isPending}
      onPress={() => mutate(document)}
    />
  );
}

function Project({ project: { milestones, notes, documents } }) {
  const t = useTexts(texts);
  return (
    <>
      <Card testID="solar" title={t('progress')}>
        <Timeline milestones={milestones} />
      </Card>
      {notes ? (
        <Card title={t('notes')}>
          <Text selectable>{notes}</Text>
        </Card>
      ) : null}
      {documents.length > 0 && <Text variant="section">{t('documents')}</Text>}
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </>
  );
}

function NoProject({ isLinked }) {
  const t = useTexts(texts);
  const navigation = useNavigation();
  const reason = isLinked ? 'none' : 'unlinked';
  return (
    <EmptyState icon="sunny-outline" title={t(reason)} detail={t(`${reason}Detail`)}>
      {isLinked ? (
        <SupplierContact />
      ) : (
        <Button label={t('linkMeter')} onPress={() => navigation.replace('LinkMeter')} />
      )}
    </EmptyState>
  );
}

export const Projects = () => (
  <QueryView query={useSolar()}>
    {({ isLinked, projects }) =>
      projects.length > 0 ? (
        projects.map((project) => <Project key={project.id} project={project} />)
      ) : (
        <NoProject isLinked={isLinked} />
      )
    }
  </QueryView>
);

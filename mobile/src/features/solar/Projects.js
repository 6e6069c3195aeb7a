import { ActivityIndicator } from 'react-native';
import { NeedsLinkCode } from '../../entities/code/linkCode';
import { LinkFirst } from '../../entities/meter/LinkFirst';
import { SupplierContact } from '../../entities/supplier/SupplierContact';
import { useOnline } from '../../shared/api/online';
import { useFormat } from '../../shared/i18n/format';
import { useTexts } from '../../shared/i18n/translate';
import { useColors } from '../../shared/theme/styles';
import { Card } from '../../shared/ui/Card';
import { ListRow } from '../../shared/ui/ListRow';
import { EmptyState, QueryView } from '../../shared/ui/states';
import { Text } from '../../shared/ui/Text';
import { useOpenDocument, useSolar } from './hooks';
import { texts } from './texts';
import { Timeline } from './Timeline';

function DocumentRow({ document }) {
  const format = useFormat();
  const { accent } = useColors();
  const { mutate, isPending } = useOpenDocument();
  return (
    <ListRow
      testID="solar-document"
      icon="document-text-outline"
      title={document.name}
      detail={format.dayOf(document.createdAt)}
      trailing={isPending ? <ActivityIndicator aria-hidden color={accent} /> : undefined}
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

function WhyNoMore({ isLinked, needsLinkCode, projects }) {
  const t = useTexts(texts);
  if (!isLinked)
    return <LinkFirst icon="sunny-outline" title={t('unlinked')} detail={t('unlinkedDetail')} />;
  if (projects.length > 0 && !needsLinkCode) return null;
  return (
    <>
      {needsLinkCode ? (
        <NeedsLinkCode why={t('hidden')} />
      ) : (
        <EmptyState icon="sunny-outline" title={t('none')} detail={t('noneDetail')} />
      )}
      <SupplierContact />
    </>
  );
}

export const Projects = () => (
  <QueryView query={useSolar()}>
    {(solar) => (
      <>
        {solar.projects.map((project) => (
          <Project key={project.id} project={project} />
        ))}
        <WhyNoMore {...solar} />
      </>
    )}
  </QueryView>
);

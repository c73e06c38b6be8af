import type { ReactElement } from 'react';

import { expo } from '@/app.json';
import { useTranslate } from '@/components/Translation';
import { Card } from '@/components/ui/Card';
import { Page, PageScroll } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';

import type { ScreenProps } from '../navigation/routes';

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>): ReactElement {
  const t = useTranslate();
  const { page } = route.params;
  const contact = expo.extra.contact && t('legal.contact', expo.extra);
  const sections = [
    ...t(`legal.${page}.sections`, { returnObjects: true }),
    { heading: t('legal.publisher'), body: `${t('legal.publishedBy', expo.extra)} ${contact}`.trim() },
  ];
  return (
    <Page title={t(`legal.${page}.title`)} onBack={navigation.goBack}>
      <PageScroll readOnly>
        {sections.map(({ heading, body }) => (
          <Card key={heading} className="gap-1">
            <Text variant="strong" level={2}>
              {heading}
            </Text>
            <Text selectable>{body}</Text>
          </Card>
        ))}
      </PageScroll>
    </Page>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Page, PageScroll } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';

import type { ScreenProps } from '../navigation/routes';

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  const { page } = route.params;
  return (
    <Page title={t(`legal.${page}.title`)} onBack={navigation.goBack}>
      <PageScroll readOnly>
        {t(`legal.${page}.sections`, { returnObjects: true }).map(({ heading, body }) => (
          <Card key={heading} className="gap-1">
            <Text variant="strong" level={2}>
              {heading}
            </Text>
            <Text>{body}</Text>
          </Card>
        ))}
      </PageScroll>
    </Page>
  );
}

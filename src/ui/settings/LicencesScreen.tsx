import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/ui/components/Page';
import { Panel } from '@/ui/components/Panel';
import { Section } from '@/ui/components/Section';
import { Typography } from '@/ui/components/Typography';

import { InfoRow } from './SettingRows';

const LICENCE_SECTIONS = [
  { name: 'data', entries: ['openFoodFacts', 'usda', 'retailers'] },
  { name: 'engines', entries: ['ocr', 'bergamot', 'apertium', 'vision'] },
  { name: 'app', entries: ['font', 'icons', 'framework'] },
] as const;

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page>
      <Typography role="heading" variant="pageTitle">
        {t('licences.title')}
      </Typography>
      {LICENCE_SECTIONS.map(({ name, entries }) => (
        <Section key={name} isMinor title={t(`licences.sections.${name}`)}>
          <Panel>
            {entries.map((entry) => (
              <InfoRow
                key={entry}
                title={t(`licences.entries.${entry}.name`)}
                note={t(`licences.entries.${entry}.terms`)}
              />
            ))}
          </Panel>
        </Section>
      ))}
    </Page>
  );
}

import type { ReportDocument } from '@kinbough/core/reports/document';
import {
  getStyleId,
  resolveStyle,
  STYLE_IDS,
  STYLE_SPECS,
  switchTemplate,
  type ReportStyle,
  type StyleChoice,
} from '@kinbough/core/reports/styles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '@/components/form/Disclosure';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import type { IconName } from '@/components/ui/Icon';
import { PagePreview } from './PagePreview';
import { SettingField } from './SettingField';

const PREVIEW_SIZE = 280;

const GROUPS: { id: string; icon: IconName; names: (keyof ReportStyle)[] }[] = [
  {
    id: 'type',
    icon: 'text-outline',
    names: ['bodyFont', 'headingFont', 'fontSize', 'headingPercent', 'linePercent', 'isJustified'],
  },
  {
    id: 'colors',
    icon: 'color-palette-outline',
    names: ['accentColor', 'textColor', 'titleStyle', 'tableStyle'],
  },
  { id: 'page', icon: 'document-outline', names: ['pageSize', 'orientation', 'marginMm'] },
  {
    id: 'running',
    icon: 'reorder-two-outline',
    names: ['hasHeader', 'headerText', 'footerText', 'hasPageNumbers'],
  },
];

interface StyleFieldsProps<Styled> {
  /** A report or a book. */
  value: Styled;
  onChange: (value: Styled) => void;
  previewDocument?: ReportDocument;
}

export function StyleFields<Styled extends StyleChoice>({
  value,
  onChange,
  previewDocument,
}: StyleFieldsProps<Styled>): ReactElement {
  const { t } = useTranslation();
  const style = resolveStyle(value);
  return (
    <>
      {previewDocument && (
        <PagePreview
          document={previewDocument}
          pageStyle={style}
          size={PREVIEW_SIZE}
          label={t('reportViewer:preview')}
        />
      )}
      <ChoiceTiles
        label={t('reportViewer:template')}
        columnCount={3}
        choices={STYLE_IDS.map((id) => ({
          value: id,
          label: t(`reports:template.${id}`),
        }))}
        value={getStyleId(value)}
        onChange={(id) => onChange(switchTemplate(value, id))}
      />
      {GROUPS.map(({ id, icon, names }) => (
        <Disclosure key={id} icon={icon} title={t(`reportViewer:styleGroup.${id}`)}>
          {names.map((name) => (
            <SettingField
              key={name}
              name={name}
              spec={STYLE_SPECS[name]}
              value={
                STYLE_SPECS[name].kind === 'color' ? value.styleOverrides?.[name] : style[name]
              }
              onChange={(setting) =>
                onChange({ ...value, styleOverrides: { ...value.styleOverrides, [name]: setting } })
              }
            />
          ))}
        </Disclosure>
      ))}
    </>
  );
}

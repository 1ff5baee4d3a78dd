import type { Block, Gallery, Paragraph, RowLink, Table } from '@kinbough/core/reports/document';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ImageStyle } from 'react-native';
import { SceneView } from '@/components/canvas/SceneView';
import { useMediaUri } from '@/components/media/use-media-uri';
import { Column } from '@/components/ui/layout';
import { Text, type TextProps } from '@/components/ui/Text';
import { RADII, SPACING } from '@/theme/theme';
import { LinkedText } from './LinkedText';
import { RichTextSpans } from './RichTextSpans';

/** Deeper levels of an outline stay at this one, and their numbers show the depth. */
const MAX_INDENT = 6;

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.sm },
  text: { flex: 1 },
  prose: { lineHeight: 25 },
  portrait: { width: 96, height: 120, borderRadius: RADII.sm, marginBottom: SPACING.sm },
  picture: { height: 240 },
  figure: { marginTop: SPACING.md, borderRadius: RADII.md, overflow: 'hidden' },
});

const ROLE_TEXT_PROPS: Record<Paragraph['role'], TextProps> = {
  prose: { style: styles.prose },
  item: {},
  lead: { variant: 'strongLabel', color: 'secondary' },
  remark: { variant: 'label', color: 'muted' },
  note: { variant: 'label', color: 'secondary' },
};

interface BlockViewProps<BlockType> {
  block: BlockType;
  width: number;
  onOpenLink: (link: RowLink) => void;
}

function Picture({
  fileKey,
  fit,
  style,
}: {
  fileKey: string;
  fit: 'cover' | 'contain';
  style: ImageStyle;
}): ReactElement {
  const uri = useMediaUri(fileKey, 'thumbnail').data;
  return <Image accessibilityLabel="" source={uri} contentFit={fit} style={style} />;
}

function ParagraphView({ block, onOpenLink }: BlockViewProps<Paragraph>): ReactElement {
  const { text, role, label, indent = 0, startsEntry, portraitFileKey } = block;
  const textProps = ROLE_TEXT_PROPS[role];
  const openLink = role === 'lead' ? undefined : onOpenLink;
  return (
    <LinkedText
      text={text}
      onOpenLink={openLink}
      style={[
        styles.paragraph,
        { paddingLeft: Math.min(indent, MAX_INDENT) * SPACING.md },
        startsEntry && { paddingTop: SPACING.lg },
      ]}
    >
      {label ? (
        <Text {...textProps} color="muted" style={{ minWidth: SPACING.section, maxWidth: '35%' }}>
          {label}
        </Text>
      ) : null}
      <View style={styles.text}>
        {portraitFileKey ? (
          <Picture fileKey={portraitFileKey} fit="cover" style={styles.portrait} />
        ) : null}
        <Text {...textProps}>
          <RichTextSpans text={text} onOpenLink={openLink} />
        </Text>
      </View>
    </LinkedText>
  );
}

function GalleryView({ pictures }: Gallery): ReactElement[] {
  return pictures.map(({ fileKey, caption }) => (
    <Column key={fileKey} $gap="xs" style={{ paddingTop: SPACING.md }}>
      <Picture fileKey={fileKey} fit="contain" style={styles.picture} />
      {caption ? (
        <Text variant="label" color="muted" align="center">
          {caption}
        </Text>
      ) : null}
    </Column>
  ));
}

/** Shows any block but a table, whose rows are list items of their own. */
export const BlockView = memo(function BlockView(
  props: BlockViewProps<Exclude<Block, Table>>,
): ReactElement {
  const { block, width, onOpenLink } = props;
  switch (block.type) {
    case 'heading':
      return (
        <LinkedText
          text={block.text}
          onOpenLink={onOpenLink}
          style={{
            paddingTop: block.level === 1 ? SPACING.section : SPACING.lg,
            paddingBottom: SPACING.xs,
          }}
        >
          <Text role="heading" variant={block.level === 1 ? 'title' : 'heading'}>
            <RichTextSpans text={block.text} onOpenLink={onOpenLink} />
          </Text>
        </LinkedText>
      );
    case 'paragraph':
      return <ParagraphView {...props} block={block} />;
    case 'gallery':
      return <GalleryView {...block} />;
    case 'figure':
      return (
        <View style={styles.figure}>
          <SceneView scene={block.scene} width={width} label={block.description} />
        </View>
      );
  }
});

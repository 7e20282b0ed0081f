import type { ReactNode } from 'react';
import { Text, View, type ViewStyle } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { AppText, type AppTextProps } from '../../../../components/atoms/AppText';
import { CitedSpans } from '../../../../components/molecules/CitedSpans';
import { ZoomableFigure } from '../../../../components/molecules/ZoomableFigure';
import { getColumnLengths } from './tableLayout';
import type { LessonStyles } from './useLessonStyles';

const GLOSSARY_SCHEME = 'glossary:';

interface RuleOptions {
  moduleId: string;
  styles: LessonStyles;
  /** How many characters of table text fit on one line. */
  tableLineLength: number;
  openTerm: (termId: string) => void;
}

function getNodeText(node: ASTNode): string {
  return node.type === 'text' ? node.content : node.children.map(getNodeText).join('');
}

function findAncestor(ancestors: ASTNode[], type: string): ASTNode | undefined {
  return ancestors.find((ancestor) => ancestor.type === type);
}

function getTextProps(ancestors: ASTNode[]): AppTextProps {
  if (findAncestor(ancestors, 'heading2')) return { variant: 'headline', role: 'heading' };
  if (findAncestor(ancestors, 'heading3')) return { variant: 'heading', role: 'heading' };
  if (findAncestor(ancestors, 'th')) return { variant: 'chip' };
  return { variant: findAncestor(ancestors, 'td') ? 'body' : 'lesson' };
}

function listRowTexts(table: ASTNode | undefined): string[][] {
  return (table?.children ?? [])
    .flatMap((section) => section.children)
    .map((row) => row.children.map(getNodeText));
}

function getCalloutStyle(node: ASTNode, styles: LessonStyles): ViewStyle {
  const text = getNodeText(node);
  if (text.startsWith('In the oral')) return styles.oralCallout;
  return text.startsWith('Watch out') ? styles.warningCallout : styles.infoCallout;
}

/** Maps each Markdown node of a lesson to the app's own components. */
export function createMarkdownRules({
  moduleId,
  styles,
  tableLineLength,
  openTerm,
}: RuleOptions): RenderRules {
  function renderBlock(style?: ViewStyle): RenderFunction {
    return (node, children) => (
      <View key={node.key} style={style}>
        {children}
      </View>
    );
  }

  /** Returns the flex weights of the enclosing table's columns, or null when its cells stack. */
  function getColumnWeights(ancestors: ASTNode[]): number[] | null {
    return getColumnLengths(listRowTexts(findAncestor(ancestors, 'table')), tableLineLength);
  }

  const renderCell: RenderFunction = (node, children, ancestors) => {
    const weights = getColumnWeights(ancestors);
    if (weights) {
      return (
        <View key={node.key} style={[styles.tableCell, { flexGrow: weights[node.index] }]}>
          {children}
        </View>
      );
    }
    const columnTitle = listRowTexts(findAncestor(ancestors, 'table'))[0]?.[node.index];
    return (
      <View key={node.key} style={[styles.stackedCell, node.index === 0 && styles.tableHead]}>
        {columnTitle ? (
          <AppText variant="caption" color="textSecondary" isEnglish>
            {columnTitle}
          </AppText>
        ) : null}
        {children}
      </View>
    );
  };

  return {
    body: renderBlock(styles.blocks),
    paragraph: renderBlock(),
    heading2: renderBlock(styles.heading),
    heading3: renderBlock(styles.heading),
    bullet_list: renderBlock(styles.list),
    ordered_list: renderBlock(styles.list),
    table: renderBlock(styles.table),
    thead: (node, children, ancestors) =>
      getColumnWeights(ancestors) && (
        <View key={node.key} style={styles.tableHead}>
          {children}
        </View>
      ),
    tbody: renderBlock(),
    th: renderCell,
    td: renderCell,
    tr: (node, children, ancestors) => (
      <View
        key={node.key}
        style={
          getColumnWeights(ancestors) && [
            styles.tableRow,
            findAncestor(ancestors, 'tbody') && styles.dividedTableRow,
          ]
        }
      >
        {children}
      </View>
    ),
    blockquote: (node, children) => (
      <View key={node.key} style={[styles.callout, getCalloutStyle(node, styles)]}>
        {children}
      </View>
    ),
    list_item: (node, children, [list]) => (
      <View key={node.key} style={styles.listItem}>
        <AppText
          variant="lesson"
          weight="bold"
          color="accentText"
          isEnglish
          style={styles.listMarker}
        >
          {list?.type === 'ordered_list'
            ? `${Number(list.attributes.start ?? 1) + node.index}.`
            : '•'}
        </AppText>
        <View style={styles.listContent}>{children}</View>
      </View>
    ),
    textgroup: (node, children, ancestors) => (
      <AppText key={node.key} isEnglish {...getTextProps(ancestors)}>
        {children}
      </AppText>
    ),
    text: (node) => <CitedSpans key={node.key} text={node.content} moduleId={moduleId} />,
    strong: (node, children) => (
      <Text key={node.key} style={styles.strong}>
        {children}
      </Text>
    ),
    em: (node, children) => (
      <Text key={node.key} style={styles.emphasis}>
        {children}
      </Text>
    ),
    link: (node: ASTNode, children: ReactNode[]) => {
      const showDefinition = (): void =>
        openTerm(String(node.attributes.href).replace(GLOSSARY_SCHEME, ''));
      return (
        <Text
          key={node.key}
          role="link"
          style={styles.term}
          onPress={showDefinition}
          onLongPress={showDefinition}
        >
          {children}
        </Text>
      );
    },
    image: (node: ASTNode) => (
      <ZoomableFigure
        key={node.key}
        moduleId={moduleId}
        reference={String(node.attributes.src)}
        caption={String(node.attributes.alt)}
      />
    ),
  };
}

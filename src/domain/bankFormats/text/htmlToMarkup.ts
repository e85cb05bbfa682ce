import type { TextStyle } from '../../richText/richText';
import { attachPicture, type TextAttachments } from '../sourceEntry';
import { listChildElements, type TreeElement, type TreeNode } from './elementTree';
import {
  BLOCK_ELEMENTS,
  getElementStyle,
  getListMarker,
  HIDDEN_ELEMENTS,
  MEDIA_ELEMENTS,
  parseHtml,
} from './htmlElements';
import { mathmlToTex } from './mathmlToTex';
import { tableToTex } from './tableToTex';
import { PICTURE_CHARACTER, runsToMarkup, type TextRun } from './runsToMarkup';

const MEDIA_LINK = /^@@PLUGINFILE@@|\.(mp[34]|ogg|wav|webm|png|jpe?g|gif|pdf)$/i;

/** Base64 content by file name. */
export type EmbeddedFiles = ReadonlyMap<string, string>;

interface Scope {
  style: TextStyle;
  isLiteral?: boolean;
  isPreformatted?: boolean;
  /** Inside a table cell, where a paragraph must not break the row. */
  isInCell?: boolean;
}

function getFileName(url: string): string {
  const name = url.split('?')[0].split('/').at(-1) ?? '';
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

function parsePixels(length: string | undefined): number | undefined {
  return Number(length?.replace(/px$/, '')) || undefined;
}

/** A linked picture is never fetched: it is attached with no content, and reported later. */
export function attachImage(
  { src = '', alt = '', width, height }: TreeElement['attributes'],
  attachments: TextAttachments,
  files: EmbeddedFiles | undefined,
) {
  const isDataUri = /^data:[^,]*;base64,/.test(src);
  const name = isDataUri ? '' : getFileName(src);
  const base64 = isDataUri ? src.slice(src.indexOf(',') + 1) : (files?.get(name) ?? '');
  const picture = { base64, width: parsePixels(width), height: parsePixels(height) };
  return attachPicture(attachments, picture, base64 ? alt : alt || name);
}

function convertElement(
  root: TreeElement,
  attachments: TextAttachments,
  files?: EmbeddedFiles,
): string {
  const runs: TextRun[] = [];
  let listMarker = '';
  const getLastCharacter = () => runs.at(-1)?.text.slice(-1) ?? '\n';

  function addText(source: string, { style, isLiteral, isPreformatted }: Scope): void {
    let text = isPreformatted ? source : source.replace(/[ \t\n]+/g, ' ');
    if (!isPreformatted && /[ \n]/.test(getLastCharacter())) text = text.replace(/^ /, '');
    if (text === '') return;
    if (listMarker) runs.push({ text: listMarker });
    listMarker = '';
    runs.push({ text: isPreformatted ? text : text.replaceAll('\u00a0', ' '), style, isLiteral });
  }

  function endLine(scope: Scope): void {
    if (scope.isInCell) addText(' ', scope);
    else if (getLastCharacter() !== '\n') runs.push({ text: '\n' });
  }

  function addMath(element: TreeElement): void {
    const tex = mathmlToTex(element);
    if (tex === null) addMissingMedia(element);
    else if (tex !== '') runs.push({ text: `\\(${tex}\\)` });
  }

  function addMissingMedia({ name }: TreeElement): void {
    attachments.warnings.add('missingMedia');
    runs.push({ text: `[${name}]` });
  }

  function visitChildren(element: TreeElement, scope: Scope): void {
    if (element.name === 'tr') {
      listChildElements(element).forEach((cell, index, cells) => {
        if (index > 0) addText(' | ', scope);
        visitNode(cell, { ...scope, isInCell: cells.length > 1 });
      });
      return;
    }
    let itemIndex = 0;
    for (const child of element.children) {
      const isListItem = typeof child !== 'string' && child.name === 'li';
      if (isListItem) listMarker = getListMarker(element, itemIndex++);
      visitNode(child, scope);
    }
  }

  function visitContainer(element: TreeElement, outer: Scope): void {
    const { name, attributes } = element;
    const style = getElementStyle(element, outer.style);
    const isBlock = BLOCK_ELEMENTS.has(name);
    if (MEDIA_LINK.test(attributes.href ?? '')) attachments.warnings.add('missingMedia');
    if (isBlock) endLine(outer);
    visitChildren(element, {
      ...outer,
      style,
      isLiteral: outer.isLiteral || style.isCode || /jax_ignore/.test(attributes.class ?? ''),
      isPreformatted:
        outer.isPreformatted || name === 'pre' || /white-space:\s*pre/.test(attributes.style ?? ''),
    });
    if (isBlock) endLine(outer);
  }

  function addTable(table: TreeElement, scope: Scope): void {
    const tex = tableToTex(table, cell => convertElement(cell, attachments, files));
    if (tex === null) return visitContainer(table, scope);
    listChildElements(table, 'caption').forEach(caption => visitContainer(caption, scope));
    runs.push({ text: `\\[${tex}\\]` });
  }

  function visitNode(node: TreeNode, scope: Scope): void {
    if (typeof node === 'string') addText(node, scope);
    else if (node.name === 'br') runs.push({ text: scope.isInCell ? ' ' : '\n' });
    else if (node.name === 'math') addMath(node);
    else if (node.name === 'table') addTable(node, scope);
    else if (node.name === 'img') {
      const picture = attachImage(node.attributes, attachments, files);
      runs.push({ text: PICTURE_CHARACTER, picture });
    } else if (MEDIA_ELEMENTS.has(node.name)) addMissingMedia(node);
    else if (!HIDDEN_ELEMENTS.has(node.name)) visitContainer(node, scope);
  }

  visitContainer(root, { style: {} });
  return runsToMarkup(runs);
}

export function htmlToMarkup(html: string, attachments: TextAttachments, files?: EmbeddedFiles) {
  return convertElement(parseHtml(html), attachments, files);
}

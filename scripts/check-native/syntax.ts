/** Parses Swift and Kotlin with tree-sitter. This finds syntax errors, not type errors. */
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

export type NativeLanguage = 'kotlin' | 'swift';

export function parseSource(language: NativeLanguage, source: string): SgNode {
	return parse(language, source).root();
}

/** The parser marks unexpected text as `ERROR` and inserts a missing token as an empty leaf. */
function findErrorNodes(node: SgNode): SgNode[] {
	if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
	return node.children().flatMap(findErrorNodes);
}

/** Returns the 1-based line number of each syntax error. */
export function findSyntaxErrorLines(language: NativeLanguage, source: string): number[] {
	return findErrorNodes(parseSource(language, source)).map((node) => node.range().start.line + 1);
}

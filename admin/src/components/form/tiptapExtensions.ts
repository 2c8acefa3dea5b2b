import Image from '@tiptap/extension-image';
import Subscript from '@tiptap/extension-subscript';
import Superscript from '@tiptap/extension-superscript';
import { Table, TableCell, TableHeader, TableRow } from '@tiptap/extension-table';
import StarterKit from '@tiptap/starter-kit';

// By default, Tab in the last cell appends a row, so the focus could never leave the editor.
const TableWithoutFocusTrap = Table.extend({
  addKeyboardShortcuts() {
    return { ...this.parent?.(), Tab: () => this.editor.commands.goToNextCell() };
  },
});

/**
 * Covers the markup that the server's `sanitize_html` keeps. An edit drops whatever is missing
 * here, so this includes elements that have no toolbar control and come only from an import.
 */
export const TIPTAP_EXTENSIONS = [
  StarterKit.configure({
    heading: { levels: [2, 3, 4] },
    link: { openOnClick: false, defaultProtocol: 'https' },
    code: false,
    codeBlock: false,
    trailingNode: false,
  }),
  // Only an inline image keeps the link around it.
  Image.configure({ inline: true }),
  Subscript,
  Superscript,
  TableWithoutFocusTrap,
  TableRow,
  TableHeader,
  TableCell,
];

import { Input, Text } from '@mantine/core';
import { RichTextEditor } from '@mantine/tiptap';
import { useEditor } from '@tiptap/react';
import StarterKit from '@tiptap/starter-kit';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import classes from './RichTextInput.module.css';

// The subset that the server keeps and the app renders.
const EXTENSIONS = [
  StarterKit.configure({
    heading: { levels: [2, 3, 4] },
    link: { openOnClick: false, defaultProtocol: 'https' },
    code: false,
    codeBlock: false,
    trailingNode: false,
  }),
];
// Imported text can have these; the editor's schema does not.
const UNSUPPORTED_TAG_PATTERN = /<(img|table)\b/;

type Props = { label: string; value?: string; onChange: (html: string) => void; error?: ReactNode };

export function RichTextInput({ label, value = '', onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const editorHtml = useRef(value);
  const editor = useEditor({
    extensions: EXTENSIONS,
    content: value,
    shouldRerenderOnTransaction: true,
    editorProps: { attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label } },
    onUpdate: (update) => {
      editorHtml.current = update.editor.isEmpty ? '' : update.editor.getHTML();
      onChange(editorHtml.current);
    },
  });

  // A merge after an edit conflict changes `value` from outside.
  useEffect(() => {
    if (value === editorHtml.current) return;
    editorHtml.current = value;
    editor.commands.setContent(value, { emitUpdate: false });
  }, [editor, value]);

  return (
    <Input.Wrapper
      error={error}
      description={UNSUPPORTED_TAG_PATTERN.test(value) && t('richTextLoss')}
    >
      <RichTextEditor
        editor={editor}
        variant="subtle"
        classNames={classes}
        labels={t('richText', { returnObjects: true })}
      >
        <RichTextEditor.Toolbar>
          <Text size="xs" fw={500} c="dimmed" flex={1} aria-hidden>
            {label}
          </Text>
          <RichTextEditor.ControlsGroup>
            <RichTextEditor.Bold />
            <RichTextEditor.Italic />
            <RichTextEditor.H2 />
            <RichTextEditor.H3 />
            <RichTextEditor.BulletList />
            <RichTextEditor.OrderedList />
            <RichTextEditor.Blockquote />
            <RichTextEditor.Link />
            <RichTextEditor.Unlink />
            <RichTextEditor.Undo />
            <RichTextEditor.Redo />
          </RichTextEditor.ControlsGroup>
        </RichTextEditor.Toolbar>
        <RichTextEditor.Content />
      </RichTextEditor>
    </Input.Wrapper>
  );
}

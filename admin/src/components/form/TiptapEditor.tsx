import '@mantine/tiptap/styles.layer.css';

import { Text } from '@mantine/core';
import { RichTextEditor } from '@mantine/tiptap';
import { useEditor } from '@tiptap/react';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import classes from './TiptapEditor.module.css';
import { TIPTAP_EXTENSIONS } from './tiptapExtensions';

type Props = { label: string; value: string; onChange: (html: string) => void };

export default function TiptapEditor({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const editorHtml = useRef(value);
  const editor = useEditor({
    extensions: TIPTAP_EXTENSIONS,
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
  );
}

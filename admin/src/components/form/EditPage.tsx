import type { UseFormReturnType } from '@mantine/form';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useLocation, useNavigate, useParams } from 'react-router';
import type * as z from 'zod';

import { DeleteButton } from '../DeleteButton';
import { Page } from '../Page';
import { QueryBoundary } from '../QueryBoundary';
import { EditForm, type Revision } from './EditForm';
import { pickSchemaFields } from './formValues';
import { SKIP_UNSAVED_GUARD } from './UnsavedChangesGuard';

type VersionedItem = { id: string; version: number };
type ItemPath = { path: { id: string } };

type Props<Schema extends z.ZodObject, Item, Values = z.output<Schema>> = {
  schema: Schema;
  /** Functions of the generated SDK. */
  getItem: (options: ItemPath) => Promise<{ data: Item }>;
  createItem: (options: { body: Values }) => Promise<{ data: NoInfer<Item> }>;
  updateItem: (
    options: ItemPath & { body: Values & { version: number } },
  ) => Promise<{ data: NoInfer<Item> }>;
  deleteItem?: (options: ItemPath) => Promise<unknown>;
  defaultValues: Values;
  /** Needed only where the item's fields differ from the schema's. */
  getValues?: (item: Item) => Values;
  createTitle: string;
  createLabel?: string;
  getTitle: (item: Item) => string;
  renderActions?: (item: Item) => ReactNode;
  renderAside?: (form: UseFormReturnType<Values>, item?: Item) => ReactNode;
  children: (form: UseFormReturnType<Values>, item?: Item) => ReactNode;
};

/** The page of the routes `new` and `:id`. It returns to the parent path after a save. */
export function EditPage<Schema extends z.ZodObject, Item extends VersionedItem>(
  props: Props<Schema, Item>,
): ReactElement {
  const { schema, getItem, createItem, updateItem, deleteItem, renderAside } = props;
  const { id } = useParams();
  const { pathname } = useLocation();
  const navigate = useNavigate();
  const fetchItem = async (): Promise<Item> => (await getItem({ path: { id: id! } })).data;
  // No cache: a form must start from the current version.
  const itemQuery = useQuery({
    queryKey: ['editedItem', pathname],
    queryFn: fetchItem,
    enabled: id !== undefined,
    gcTime: 0,
  });

  function toRevision(item: Item): Revision<z.output<Schema>> {
    const values = props.getValues?.(item) ?? pickSchemaFields(schema, item);
    return { values, version: item.version };
  }

  function returnToList(): void {
    void navigate('..', { relative: 'path', ...SKIP_UNSAVED_GUARD });
  }

  function renderForm(item?: Item): ReactElement {
    return (
      <EditForm
        key={pathname}
        schema={schema}
        initialRevision={item ? toRevision(item) : { values: props.defaultValues, version: 0 }}
        saveRevision={async (values, version) => {
          const response = item
            ? await updateItem({ path: { id: item.id }, body: { ...values, version } })
            : await createItem({ body: values });
          return toRevision(response.data);
        }}
        fetchRevision={async () => toRevision(await fetchItem())}
        onSaved={returnToList}
        saveLabel={item ? undefined : props.createLabel}
        renderAside={renderAside && ((form) => renderAside(form, item))}
        actions={
          item && (
            <>
              {props.renderActions?.(item)}
              {deleteItem && (
                <DeleteButton
                  name={props.getTitle(item)}
                  onDelete={() => deleteItem({ path: { id: item.id } }).then(returnToList)}
                />
              )}
            </>
          )
        }
      >
        {(form) => props.children(form, item)}
      </EditForm>
    );
  }

  const editTitle = itemQuery.data ? props.getTitle(itemQuery.data) : '…';
  return (
    <Page title={id ? editTitle : props.createTitle} backTo="..">
      {id ? <QueryBoundary query={itemQuery}>{renderForm}</QueryBoundary> : renderForm()}
    </Page>
  );
}

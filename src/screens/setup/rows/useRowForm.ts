import type { Resource } from '@chalkweek/contract/api/setup';
import { useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasStatus, messageOf, UserError } from '../../../api/errors';
import {
  type SetupIndex,
  type Stamped,
  useRowWrites,
} from '../../../api/setup';
import { confirm } from '../../../components/overlays/confirm';
import { toast } from '../../../components/overlays/toast';
import { useApiForm } from '../../../hooks/useApiForm';

export interface RowSheetProps<Row> {
  setup: SetupIndex;
  /** Left out to add one. */
  row?: Row;
  onClose: () => void;
}

interface Options<Form, Row> extends Omit<RowSheetProps<Row>, 'setup'> {
  /** A new row's values. `last` is the one that was just added, if any. */
  blank: (last?: Form) => DefaultValues<Form>;
  valuesOf?: (row: Row) => Form;
  nameOf: (values: Form) => string;
  /** Wraps the request. Giving nothing back leaves the form open. */
  send?: (
    save: (values: Form) => Promise<Stamped>,
    values: Form,
  ) => Promise<Stamped | undefined>;
  onDeleted?: () => void;
}

/** The form of one set-up row: it adds, adds one after another, edits and deletes. */
export function useRowForm<
  Form extends FieldValues,
  Row extends Form & Stamped,
>(
  resource: Resource<Form>,
  {
    row,
    blank,
    valuesOf = stored => stored,
    nameOf,
    send = (save, values) => save(values),
    onClose,
    onDeleted = onClose,
  }: Options<NoInfer<Form>, Row>,
) {
  const { t } = useTranslation();
  const writes = useRowWrites(resource);
  // A poll renews `row`, but the edit is still of the copy that the form was filled from.
  const seen = useRef(row);
  const addsNext = useRef(false);
  const [added, setAdded] = useState(0);
  const [whyKept, setWhyKept] = useState<string>();

  async function store(values: Form) {
    try {
      return await writes.save(values, seen.current);
    } catch (error) {
      if (!seen.current || !hasStatus(error, 404)) {
        throw error;
      }
      seen.current = undefined;
      throw new UserError(t('setup.refused.deleted'));
    }
  }

  const form = useApiForm<Form, Form>(resource.form, {
    defaultValues: row ? (valuesOf(row) as DefaultValues<Form>) : blank(),
    fromServer(current: Row) {
      seen.current = current;
      return valuesOf(current);
    },
    async onSubmit(values) {
      if (!(await send(store, values))) {
        return;
      }
      toast(t('setup.saved', { name: nameOf(values) }));
      if (addsNext.current) {
        form.reset(blank(values));
        setAdded(added + 1);
      } else {
        onClose();
      }
    },
  });

  function submit(andAddNext: boolean) {
    addsNext.current = andAddNext;
    setWhyKept(undefined);
    form.submit();
  }

  async function remove(stored: Row) {
    const name = nameOf(stored);
    const isAgreed = await confirm({
      title: t('setup.deleteTitle', { name }),
      message: t('setup.deleteMessage'),
      action: t('common.delete'),
      destructive: true,
    });
    if (!isAgreed) {
      return;
    }
    try {
      await writes.remove(stored);
      toast(t('setup.deleted', { name }));
      onDeleted();
    } catch (error) {
      setWhyKept(messageOf(error));
    }
  }

  return {
    values: form.values,
    field: form.field,
    /** The props of a `RowSheet`. */
    sheet: {
      form: {
        ...form,
        problem: whyKept ?? form.problem,
        submit: () => submit(false),
      },
      added,
      onClose,
      onDelete: row && (() => remove(row)),
      onAddNext: row ? undefined : () => submit(true),
    },
  };
}

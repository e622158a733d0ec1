import { zodResolver } from '@hookform/resolvers/zod';
import {
	useForm,
	useWatch,
	type DefaultValues,
	type FieldValues,
	type Path,
	type PathValue,
} from 'react-hook-form';
import * as z from 'zod';

import type { FieldProps } from '@/components/forms/field';
import { RuleError, type RuleErrorCode } from '@/core/rule-error';
import { getChangeErrorMessage } from '@/i18n/labels';
import { useI18n } from '@/i18n/use-i18n';

import { createFieldReader, type FieldReader } from './field-reader';
import { useAction } from './use-action';

/** A refusal shows beside the field of this name, if the form has one. */
const FIELD_BY_ERROR_CODE: Partial<Record<RuleErrorCode, string>> = {
	nameBlank: 'name',
	nameTooLong: 'name',
	nameDuplicate: 'name',
	noteTooLong: 'note',
	dateInvalid: 'day',
	dateTooFarAhead: 'day',
	postingOutsidePeriod: 'day',
	targetDatePast: 'targetDate',
	walletOverdrawn: 'amount',
	vaultOverdrawn: 'amount',
	convertedAmountZero: 'amount',
	convertedAmountTooLarge: 'amount',
};

type FormOptions<Values, Output> = {
	defaultValues: Values;
	/** Turns the fields' text into typed values. Its result is discarded if a field is refused. */
	parseValues: (values: Values, reader: FieldReader<Values>) => Output;
	/** A rejection is shown in the form, which keeps its input. */
	onSubmit: (output: Output) => Promise<void>;
};

export type AppForm<Values> = {
	values: Values;
	isDirty: boolean;
	isSubmitting: boolean;
	/** A refusal or failed save that belongs to no field. */
	submitError: string | undefined;
	getFieldProps: <Name extends keyof Values & string>(name: Name) => FieldProps<Values[Name]>;
	setValue: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void;
	submit: () => void;
	/** Runs another action of the form, such as delete, with the same lock and error display. */
	runAction: (action: () => Promise<unknown>) => void;
};

export function useAppForm<Values extends FieldValues, Output extends FieldValues>({
	defaultValues,
	parseValues,
	onSubmit,
}: FormOptions<Values, Output>): AppForm<Values> {
	const localizer = useI18n();
	const { runAction, isRunning, errorMessage, clearError } = useAction();
	const form = useForm<Values, unknown, Output>({
		defaultValues: defaultValues as DefaultValues<Values>,
		resolver: (...resolverArguments) => {
			const schema = z
				.custom<Values>()
				.transform((values, context) =>
					parseValues(values, createFieldReader(values, context, localizer))
				);
			return zodResolver<Values, unknown, Output>(schema)(...resolverArguments);
		},
	});
	const values = useWatch({ control: form.control }) as Values;
	const { errors, isDirty } = form.formState;

	function setValue(name: string, value: unknown): void {
		const path = name as Path<Values>;
		form.setValue(path, value as PathValue<Values, Path<Values>>, { shouldDirty: true });
		if (errors[name]) form.clearErrors(path);
		clearError();
	}

	async function submitOutput(output: Output): Promise<void> {
		try {
			await onSubmit(output);
		} catch (error) {
			const name = error instanceof RuleError ? FIELD_BY_ERROR_CODE[error.code] : undefined;
			if (!name || !(name in defaultValues)) throw error;
			form.setError(name as Path<Values>, {
				message: getChangeErrorMessage(error, localizer),
			});
		}
	}

	return {
		values,
		isDirty,
		isSubmitting: isRunning,
		submitError: errorMessage,
		setValue,
		runAction,
		submit: () => runAction(form.handleSubmit(submitOutput)),
		getFieldProps: (name) => ({
			value: values[name],
			onChange: (value) => setValue(name, value),
			error: errors[name]?.message as string | undefined,
		}),
	};
}

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoreError } from '../core/errors';
import { useCore } from './core_context';
import { useShowToast } from './ui_context';

export function translateError(t, error) {
    const [fieldError] = Object.values(error.fieldErrors ?? {});
    if (fieldError) {
        return translateFieldError(t, fieldError);
    }
    return error instanceof CoreError
        ? t(`errors.${error.code}`, { replace: error.details })
        : t('errors.unexpected');
}

function translateFieldError(t, { code, ...details }) {
    return t(`errors.fields.${code}`, details);
}

function reportIfUnexpected(core, error) {
    if (!(error instanceof CoreError)) {
        core.crashReports.recordError(error);
    }
}

/**
 * Runs a form's `task`, ignoring calls while it is busy. A ValidationError is read through
 * `getFieldError`; any other failure through `error` and `errorMessage`.
 */
export function useAction(task) {
    const { t } = useTranslation();
    const core = useCore();
    const isRunningRef = useRef(false);
    const [isBusy, setIsBusy] = useState(false);
    const [error, setError] = useState(null);
    const [fieldErrors, setFieldErrors] = useState({});

    async function run(...args) {
        if (isRunningRef.current) {
            return;
        }
        isRunningRef.current = true;
        setIsBusy(true);
        setError(null);
        setFieldErrors({});
        try {
            await task(...args);
        } catch (failure) {
            reportIfUnexpected(core, failure);
            setError(failure.fieldErrors ? null : failure);
            setFieldErrors(failure.fieldErrors ?? {});
        }
        isRunningRef.current = false;
        setIsBusy(false);
    }

    function clearErrors(...fields) {
        setError(null);
        setFieldErrors((errors) =>
            Object.fromEntries(Object.entries(errors).filter(([field]) => !fields.includes(field))),
        );
    }

    return {
        run,
        isBusy,
        error,
        errorMessage: error && translateError(t, error),
        fieldErrors,
        getFieldError: (field) => fieldErrors[field] && translateFieldError(t, fieldErrors[field]),
        clearErrors,
    };
}

/** Returns `runCommand(task)` for an action without a form. A failure is shown as a toast. */
export function useRunCommand() {
    const { t } = useTranslation();
    const core = useCore();
    const showToast = useShowToast();

    return async function runCommand(task) {
        try {
            await task();
        } catch (error) {
            reportIfUnexpected(core, error);
            showToast({ tone: 'error', message: translateError(t, error) });
        }
    };
}

/** Returns a function that runs `task` at once, then shows `message` with an Undo button. */
export function useRunUndoable() {
    const { t } = useTranslation();
    const runCommand = useRunCommand();
    const showToast = useShowToast();

    return function runUndoable({ task, undo, message }) {
        return runCommand(() => {
            task();
            showToast({
                message,
                action: { label: t('common.undo'), onPress: () => runCommand(undo) },
            });
        });
    };
}

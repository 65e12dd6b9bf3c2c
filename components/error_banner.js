import { Banner } from './banner';

/** Renders nothing without a `message`. */
export function ErrorBanner({ message, ...props }) {
    return message ? (
        <Banner tone="error" icon="alert-circle-outline" message={message} {...props} />
    ) : null;
}

import { Component } from 'react';

/** Replaces its children with `<Fallback onRetry />` after a render error. */
export class ErrorBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    componentDidCatch(error) {
        this.props.onError(error);
    }

    render() {
        const { Fallback, children } = this.props;
        return this.state.hasFailed ? (
            <Fallback onRetry={() => this.setState({ hasFailed: false })} />
        ) : (
            children
        );
    }
}

import { screen } from '@testing-library/react-native';

/** The `index` of the list cell around `element`. A recycled cell is out of order in the tree. */
function getCellIndex(element) {
    return element ? (element.props.index ?? getCellIndex(element.parent)) : 0;
}

/** Returns the texts that match `pattern`, in the order in which their list shows them. */
export function listTexts(pattern) {
    return screen
        .queryAllByText(pattern)
        .sort((first, second) => getCellIndex(first) - getCellIndex(second))
        .map((element) => element.props.children);
}

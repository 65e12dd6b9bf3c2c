/** Turns one card's records into VirtualList items, each with the props of its CardSegment. */
export function createSegmentItems(type, records) {
    return records.map((record, index) => ({
        type,
        key: `${type}:${record.id}`,
        record,
        segment: { isFirst: index === 0, isLast: index === records.length - 1 },
    }));
}

/** The same under a SectionLabel with `labelProps`. No records give no items. */
export function createSectionItems(labelProps, type, records) {
    const items = createSegmentItems(type, records);
    return items.length === 0
        ? []
        : [{ type: 'label', key: `label:${items[0].key}`, labelProps }, ...items];
}

import { z } from 'zod';

import { commitWrite, TOPICS } from '../database/commit_write';
import { NO_LIMIT } from '../database/paging';
import { ValidationError } from '../errors';
import { normalizeForSearch, normalizeQuery } from '../text';
import { createNameSchema, MAX_LENGTHS, parseInput } from '../validation';

const groupSchema = z.object({ id: z.string(), name: createNameSchema(MAX_LENGTHS.groupName) });

/** Returns `{ id, name, accountCount }` in creation order. */
export function listGroups(core, { query = '', limit = NO_LIMIT } = {}) {
    return core.db.getAll(
        `SELECT id, name, (SELECT count(*) FROM Account WHERE groupId = "Group".id) AS accountCount
         FROM "Group" WHERE instr(searchName, ?) ORDER BY sortOrder LIMIT ?`,
        [normalizeQuery(query), limit],
    );
}

/** Creates or renames. */
export function saveGroup(core, input) {
    const { id, name } = parseInput(groupSchema, input);
    const searchName = normalizeForSearch(name);
    if (
        core.db.getFirst('SELECT 1 FROM "Group" WHERE searchName = ? AND id != ?', [searchName, id])
    ) {
        throw new ValidationError({ name: { code: 'duplicateGroup' } });
    }
    commitWrite(core, [TOPICS.accounts], () => {
        core.db.run(
            `INSERT INTO "Group" (id, name, searchName, sortOrder)
             VALUES (?, ?, ?, (SELECT coalesce(max(sortOrder) + 1, 0) FROM "Group"))
             ON CONFLICT (id) DO UPDATE SET name = excluded.name, searchName = excluded.searchName`,
            [id, name, searchName],
        );
    });
}

/** The group's accounts become ungrouped. */
export function deleteGroup(core, groupId) {
    commitWrite(core, [TOPICS.accounts], () => {
        core.db.run('DELETE FROM "Group" WHERE id = ?', [groupId]);
    });
}

export async function setUsageCount(database, userId, count, daysAgo = 0) {
  await database.query(
    `INSERT INTO daily_usage (user_id, day, count)
     VALUES ($1, (now() AT TIME ZONE 'UTC')::date - $3::integer, $2)
     ON CONFLICT (user_id, day) DO UPDATE SET count = $2`,
    [userId, count, daysAgo],
  );
}

export async function expireEntitlement(database, userId) {
  await database.query(
    `UPDATE entitlements SET expires_at = now() - interval '1 second' WHERE user_id = $1`,
    [userId],
  );
}

export async function countConversions(database, userId) {
  const { rowCount } = await database.query('SELECT FROM conversions WHERE user_id = $1', [userId]);
  return rowCount;
}

export async function getRemainingCount(client) {
  const { body } = await client.get('/me');
  return body.usage.remainingCount;
}

/** Converts "description 1" to "description N" in order, and returns the conversions. */
export async function createConversions(client, conversionCount) {
  const conversions = [];
  for (let number = 1; number <= conversionCount; number += 1) {
    const { body } = await client.convert(`description ${number}`);
    conversions.push(body.conversion);
  }
  return conversions;
}

/** Returns a free user who made `conversionCount` conversions while subscribed. */
export async function createFreeUserWithHistory(server, conversionCount) {
  const client = await server.createPremiumClient();
  const conversions = await createConversions(client, conversionCount);
  await expireEntitlement(server.database, client.userId);
  return { client, conversions };
}

import { sql } from 'kysely';

// Times are epoch milliseconds, days are YYYY-MM-DD, and flags are 0 or 1.
function tables(types) {
  const optional = (type) => [type];
  const required = (type) => [type, (column) => column.notNull()];
  const preset = (type, value) => [type, (column) => column.notNull().defaultTo(value)];
  const key = (type) => [type, (column) => column.notNull().primaryKey()];
  const unique = ['text', (column) => column.notNull().unique()];
  const partOf = (table) => [
    types.id,
    (column) => column.notNull().references(`${table}.id`).onDelete('cascade'),
  ];
  const pointsTo = (table, type = types.id) => [
    type,
    (column) => column.references(`${table}.id`).onDelete('set null'),
  ];
  const [id, text, time, real] = [
    key(types.id),
    required('text'),
    required('bigint'),
    'double precision',
  ];
  const zero = preset('integer', 0);

  return {
    users: {
      id,
      email: unique,
      passwordHash: text,
      emailVerified: zero,
      emailAlerts: preset('integer', 1),
      phone: optional('text'),
      whatsapp: optional('text'),
      city: preset('text', ''),
      cityKey: preset('text', ''),
      country: optional('text'),
      timeZone: text,
      role: preset('text', 'owner'),
      requestedRole: optional('text'),
      suspended: zero,
      pushToken: optional('text'),
      alertsSeenAt: preset('bigint', 0),
      pointsBalance: preset('bigint', 0),
      creditCents: preset('bigint', 0),
      createdAt: time,
    },
    sessions: { id: key('text'), userId: partOf('users'), createdAt: time, seenAt: time },
    links: {
      id: key('text'),
      purpose: text,
      userId: partOf('users'),
      subject: optional('text'),
      expiresAt: time,
    },
    switchesOn: { id: key('text') },
    counters: { key: key('text'), uses: zero, resetsAt: time },
    photos: {
      id: key('text'),
      ownerId: partOf('users'),
      unusedSince: optional('bigint'),
      small: required(types.bytes),
      large: required(types.bytes),
    },
    pets: {
      id,
      ownerId: partOf('users'),
      name: text,
      species: text,
      breed: optional('text'),
      photoId: pointsTo('photos', 'text'),
      message: optional('text'),
      showPhone: zero,
      showWhatsapp: zero,
      status: preset('text', 'safe'),
      lostAt: optional('bigint'),
      lostCity: optional('text'),
      createdAt: time,
    },
    tags: {
      code: key('text'),
      state: preset('text', 'unassigned'),
      petId: pointsTo('pets'),
      activatedAt: optional('bigint'),
      starter: zero,
    },
    medicalEntries: {
      id,
      petId: partOf('pets'),
      kind: text,
      title: text,
      detail: optional('text'),
      date: optional('text'),
      photoId: pointsTo('photos', 'text'),
      publicVisible: zero,
      createdAt: time,
    },
    careLinks: {
      id,
      token: unique,
      stopToken: unique,
      pushToken: text,
      openedAt: optional('bigint'),
      email: optional('text'),
      pendingEmail: optional('text'),
      language: preset('text', 'en'),
    },
    caretakers: {
      petId: partOf('pets'),
      linkId: partOf('careLinks'),
      name: text,
      phone: text,
      startsOn: text,
      endsOn: text,
      timeZone: text,
    },
    trusts: { petId: partOf('pets'), walkerId: partOf('users'), createdAt: time },
    scans: {
      id,
      secret: text,
      petId: partOf('pets'),
      tagCode: text,
      at: time,
      version: preset('integer', 1),
      lat: optional(real),
      lng: optional(real),
      accuracyM: optional('integer'),
      announcedLat: optional(real),
      announcedLng: optional(real),
      announcedMoves: zero,
      messages: optional('text'),
      replies: optional('text'),
      personalSince: optional('bigint'),
    },
    alerts: {
      id: required(types.id),
      recipientId: required(types.id),
      // No foreign key: its index would cost every scan another page written.
      petId: required(types.id),
      kind: text,
      title: text,
      body: text,
      version: preset('integer', 1),
      at: time,
    },
    mail: {
      id,
      recipientId: required(types.id),
      petId: optional(types.id),
      address: text,
      subject: text,
      text,
      footer: text,
      urgent: zero,
      attempts: zero,
      dueAt: time,
      claimedUntil: preset('bigint', 0),
      expiresAt: time,
    },
    lostAlerts: {
      id,
      petId: partOf('pets'),
      reporterId: pointsTo('users'),
      kind: text,
      city: text,
      cityKey: text,
      sentAt: time,
      reachedCount: zero,
      sendingAfter: optional(types.id),
      closedAt: optional('bigint'),
      outcome: optional('text'),
    },
    sightings: {
      id,
      petId: partOf('pets'),
      reporterId: pointsTo('users'),
      alertId: required(types.id),
      at: time,
      lat: required(real),
      lng: required(real),
      note: optional('text'),
    },
    walks: {
      id,
      petId: partOf('pets'),
      ownerId: required(types.id),
      walkerId: partOf('users'),
      startedAt: time,
      endedAt: time,
      distanceM: required('bigint'),
      unverifiedReason: optional('text'),
      pointsEarned: zero,
      earnedFrom: optional('bigint'),
      earnedTo: optional('bigint'),
      track: text,
    },
    pointsEntries: {
      id,
      userId: partOf('users'),
      delta: required('integer'),
      reason: text,
      at: time,
    },
  };
}

const COMPOUND_KEYS = {
  caretakers: ['petId'],
  trusts: ['petId', 'walkerId'],
  alerts: ['id', 'recipientId'],
};

const INDEXES = {
  users: [['cityKey', 'id']],
  sessions: [['userId'], ['seenAt']],
  links: [['userId']],
  photos: [['ownerId']],
  pets: [['ownerId', 'createdAt', 'id']],
  medicalEntries: [['petId', 'createdAt', 'id']],
  caretakers: [['linkId']],
  trusts: [['walkerId']],
  scans: [['petId', 'at', 'id']],
  alerts: [['recipientId', 'at', 'id']],
  mail: [['dueAt']],
  lostAlerts: [
    ['petId', 'closedAt'],
    ['cityKey', 'closedAt'],
  ],
  sightings: [['petId', 'at'], ['at']],
  walks: [
    ['ownerId', 'startedAt', 'id'],
    ['walkerId'],
    ['petId', 'startedAt', 'id'],
    ['petId', 'earnedTo'],
  ],
  pointsEntries: [['userId', 'at', 'id']],
};

// Indexed only where the column has a value.
const SPARSE_INDEXES = {
  photos: ['unusedSince'],
  pets: ['photoId'],
  tags: ['petId'],
  medicalEntries: ['photoId'],
  scans: ['personalSince'],
  lostAlerts: ['sendingAfter', 'reporterId'],
  sightings: ['reporterId'],
};

export async function firstTables(db, { types }) {
  for (const [name, columns] of Object.entries(tables(types))) {
    let table = db.schema.createTable(name);
    for (const [column, shape] of Object.entries(columns))
      table = table.addColumn(column, ...shape);
    if (COMPOUND_KEYS[name])
      table = table.addPrimaryKeyConstraint(`${name}_key`, COMPOUND_KEYS[name]);
    await table.execute();

    const index = (on) =>
      db.schema
        .createIndex([name, ...on].join('_'))
        .on(name)
        .columns(on);
    for (const on of INDEXES[name] ?? []) await index(on).execute();
    for (const on of SPARSE_INDEXES[name] ?? [])
      await index([on]).where(on, 'is not', null).execute();
  }
  await db.schema
    .createIndex('mail_failing')
    .on('mail')
    .column('recipientId')
    .where(sql`attempts > 0`)
    .execute();
  await db.schema
    .createIndex('walks_forOthers')
    .on('walks')
    .columns(['walkerId', 'startedAt', 'id'])
    .where(sql`"walkerId" <> "ownerId"`)
    .execute();
}

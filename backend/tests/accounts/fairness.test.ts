import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Simulation } from './simulation';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
const DAYS = { weekly: { trial: 3, paid: 7 }, annual: { trial: 7, paid: 365 } };

/** What the person did and paid for. It shares no code with the rules under test. */
class Model {
  subscription = null;
  /** Inputs whose first result was shown to a free user. */
  counted = [];
  /** The time zone and the clock were never touched. */
  plain = true;
  /** What the phone last heard, and how its clock has been set since. */
  heard = { paidUntil: 0, clockError: 0, movedAhead: false, latest: 0 };
  dates = [];

  constructor(private world: Simulation) {}

  date = () => Math.floor((this.world.now + this.world.utcOffset * MINUTE) / DAY);
  countedToday = () => this.counted.filter(({ date }) => date === this.date()).length;
  countedLately = () => this.counted.filter(({ at }) => this.world.now - at < 50 * HOUR).length;

  paidUntil() {
    const paid = this.subscription;
    while (paid?.renews && paid.until <= this.world.now) paid.until += DAYS[paid.plan].paid * DAY;
    return paid?.until ?? 0;
  }

  check() {
    const { now, online, clockError } = this.world;
    this.dates.push(this.date());
    if (online)
      this.heard = { paidUntil: this.paidUntil(), clockError, movedAhead: false, latest: 0 };
    if (online) {
      // A subscription that renewed out of the phone's sight made that use Pro use.
      if (this.paidUntil() > now) this.counted = this.counted.filter(({ reported }) => reported);
      for (const input of this.counted) input.reported = true;
    }
    const { heard } = this;
    heard.movedAhead ||= clockError > heard.clockError;
    if (clockError >= heard.clockError) heard.latest = now;

    const { isPro, count } = this.world.screen();
    if (now < heard.paidUntil && !heard.movedAhead) assert(isPro, 'a subscriber is locked out');
    if (heard.latest >= heard.paidUntil) assert(!isPro, 'Pro without paying');

    if (this.plain) assert.equal(count, Math.min(20, this.countedToday()), 'a wrong count');
    else if (online) assert(count <= this.countedLately(), 'counted and never shown');
    else assert(count <= this.counted.length, 'counted and never shown');
    const allowance = 20 * (Math.max(...this.dates) - Math.min(...this.dates) + 1);
    assert(this.counted.filter((input) => input.online).length <= allowance, 'free translations');
  }

  translate(operation, ending) {
    const { isPro, count } = this.world.screen();
    const { now, online } = this.world;
    const known = this.counted.findLast((input) => input.operation === operation);
    const result = this.world.translate(operation, ending);
    if (result === 'refused') assert(!isPro && count === 20, 'refused before the limit');
    if (result === 'refused' && this.plain) assert(!known, 'an edit was refused');
    if (result !== 'shown' || isPro) return;
    if (!known && this.plain) assert(count < 20, 'translated past the limit');
    if (!known)
      this.counted.push({ operation, at: now, date: this.date(), online, reported: online });
  }
}

const steps = {
  use(world, model, { inputs, ending, edits }) {
    for (let input = 0; input < inputs; input++) {
      const operation = world.newId();
      model.translate(operation, input === inputs - 1 ? ending : 'done');
      if (edits) model.translate(operation, 'done');
    }
  },
  wait: (world, _, ms) => (world.now += ms),
  connect: (world, _, online) => (world.online = online),
  restart: (world) => world.restart(),
  signIn: (world, _, account) => world.online && world.become(account),
  buy(world, model, plan) {
    if (!world.online || model.paidUntil() > world.now) return;
    world.buy(plan);
    const days = model.subscription ? DAYS[plan].paid : DAYS[plan].trial;
    model.subscription = { plan, renews: true, until: world.now + days * DAY };
    world.sync(true);
  },
  storeEvent(world, model, event) {
    if (!model.paidUntil()) return;
    world.storeEvent(event);
    model.subscription.renews = false;
    if (event === 'refund') model.subscription.until = 1;
  },
  setClock(world, model, error) {
    [world.clockError, model.plain] = [error, false];
  },
  travel(world, model, utcOffset) {
    [world.utcOffset, model.plain] = [utcOffset, false];
  },
};

const step = (weight, name, argument) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});
const anyStep = fc.oneof(
  step(
    8,
    'use',
    fc.record({
      inputs: fc.integer({ min: 1, max: 14 }),
      ending: fc.constantFrom('done', 'failed', 'killed'),
      edits: fc.boolean(),
    }),
  ),
  step(5, 'wait', fc.constantFrom(MINUTE, 31 * MINUTE, 5 * HOUR, 9 * HOUR, DAY, 4 * DAY, 9 * DAY)),
  step(4, 'connect', fc.boolean()),
  step(1, 'restart', fc.constant(null)),
  step(2, 'signIn', fc.constantFrom('ana', 'bo', null)),
  step(1, 'buy', fc.constantFrom('weekly', 'annual')),
  step(2, 'storeEvent', fc.constantFrom('cancel', 'refund')),
  step(1, 'setClock', fc.constantFrom(0, -30 * DAY, -2 * HOUR, 2 * HOUR, 10 * DAY)),
  step(1, 'travel', fc.constantFrom(-720, -300, 0, 345, 840)),
);

test('10,000 sequences show no unfair count, no lockout and no free Pro', () => {
  const met = { limit: 0, offlinePro: 0, lapse: 0 };
  const fair = fc.property(fc.array(anyStep, { maxLength: 24, size: 'max' }), (sequence) => {
    const world = new Simulation();
    const model = new Model(world);
    for (const [name, argument] of [['restart'], ...sequence]) {
      steps[name](world, model, argument);
      world.sync();
      model.check();
    }
    const { isPro, count } = world.screen();
    met.limit += Number(count === 20);
    met.offlinePro += Number(isPro && !world.online);
    met.lapse += Number(!isPro && model.subscription !== null);
  });
  fc.assert(fair, { seed: 12, numRuns: 10_000 });
  for (const [state, times] of Object.entries(met)) assert(times > 100, `${state}: ${times} times`);
});

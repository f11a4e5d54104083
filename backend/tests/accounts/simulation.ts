import { applyEvent, buy, NEW_SANDBOX_ACCOUNT } from '@/backend/purchases/sandbox-account';
import { entitlementFrom } from '@/backend/purchases/store-record';
import * as pro from '@/core/entitlement';
import * as use from '@/core/usage';

/** One person's phone, backend and store, made of the product's rules and no database or screen. */
export class Simulation {
  now = Date.parse('2030-03-09T15:00:00Z');
  utcOffset = 0;
  clockError = 0;
  online = true;
  private ids = 0;
  private store = NEW_SANDBOX_ACCOUNT;
  private holders = pro.NO_HOLDERS;
  private ledgers = {};
  private person = { id: 'installed', anonymous: true };
  private phone = { count: use.EMPTY_PHONE_COUNT, clock: pro.UNCHECKED_CLOCK, cached: null };

  newId = () => `id-${this.ids++}`;

  private get moment() {
    return { now: this.now, utcOffset: this.utcOffset };
  }

  private get ledger() {
    return this.ledgers[this.person.id] ?? use.EMPTY_LEDGER;
  }

  private set ledger(ledger) {
    this.ledgers[this.person.id] = ledger;
  }

  private get entitlement() {
    return entitlementFrom(pro.holds(this.holders, this.person.id) ? [this.store] : [], this.now);
  }

  private phoneMoment() {
    this.phone.clock = pro.readClock(this.phone.clock, this.now + this.clockError);
    return { now: this.phone.clock.latest, utcOffset: this.utcOffset };
  }

  private accept(operations) {
    const usage = use.usageOf(this.ledger, this.moment, this.entitlement.isPro);
    this.phone.count = use.acceptUsage(this.phone.count, usage, this.phoneMoment(), operations);
  }

  /** What the user sees. */
  screen() {
    const moment = this.phoneMoment();
    const { count } = use.phoneUsage(this.phone.count, moment);
    return { isPro: pro.isProAt(this.phone.cached, moment.now), count };
  }

  /** Restores, refreshes and reports, as the app does whenever it has a connection. */
  sync(transfer = false) {
    if (!this.online) return;
    if (entitlementFrom([this.store], this.now).isPro) {
      this.holders = pro.claim(this.holders, this.person, transfer) ?? this.holders;
    }
    const cached = (this.phone.cached = this.entitlement);
    this.phone.clock = pro.syncClock(cached.checkedAt, this.now + this.clockError);
    const report = use.pendingReport(this.phone.count, this.phoneMoment());
    if (report && !cached.isPro) {
      const reported = { day: report.day, operations: report.operationIds };
      this.ledger = use.addReported(this.ledger, reported, this.moment);
    }
    this.accept(report?.operationIds);
  }

  /** `ending` is what becomes of the backend's work: `done`, `failed` or `killed`. */
  translate(operation, ending) {
    if (this.phone.cached && this.screen().isPro) return ending === 'done' ? 'shown' : 'failed';
    if (!this.online) {
      if (!use.phoneAllows(this.phone.count, operation, this.phoneMoment())) return 'refused';
      if (ending !== 'done') return 'failed';
      this.phone.count = use.countOffline(this.phone.count, operation, this.phoneMoment());
      return 'shown';
    }
    const call = { id: this.newId(), operation, texts: [], fingerprint: String };
    const reservation = use.reserve(this.ledger, call, this.moment);
    if (reservation.outcome !== 'reserved') return 'refused';
    const { ledger, charge } = reservation;
    this.ledger = ledger;
    if (ending === 'killed') this.now += use.HOLD_MS;
    if (ending === 'failed') this.ledger = use.release(ledger, charge, call.id, this.now);
    if (ending !== 'done') return 'failed';
    this.ledger = use.settle(ledger, charge);
    this.accept([operation]);
    return 'shown';
  }

  buy(plan) {
    this.store = buy(this.store, plan, this.now).account;
  }

  storeEvent(event) {
    this.store = applyEvent(this.store, { event }, this.now);
  }

  /** Signs in to an account, or out if there is none. Agrees if asked to move the purchase. */
  become(account) {
    const heir = { id: account ?? this.newId(), anonymous: !account };
    const { ledger, person } = this;
    if (person.anonymous) this.holders = pro.inherit(this.holders, person.id, heir);
    this.person = heir;
    this.ledger = use.mergeLedgers(this.ledger, ledger);
    this.sync(true);
  }

  restart() {
    [this.phone, this.ledgers, this.store] = JSON.parse(
      JSON.stringify([this.phone, this.ledgers, this.store]),
    );
  }
}

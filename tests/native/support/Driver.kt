import com.translatoraitutor.keyboard.core.*
import java.net.URLDecoder
import java.net.URLEncoder
import java.text.BreakIterator

// Runs the Android keyboard's core on a pretend field. Reads one step a line and prints the state
// after it, both as query strings. driver.swift is its twin.

typealias Step = Map<String, String>

class PretendField : Field {
  var step: Step = emptyMap()
  var head = ""
  var selected = ""
  var tail = ""

  override val before get() = if ("seesOneParagraph" in step) head.substringAfterLast('\n') else head
  override val text get() = FieldText(before, selected, tail)
  override val isPassword get() = "password" in step
  override val capitalizesSentences get() = "capitalizes" in step

  fun fill(from: Step) {
    head = from["before"].orEmpty()
    selected = from["selected"].orEmpty()
    tail = from["after"].orEmpty()
  }

  override fun insert(text: String) = replace("", text)

  override fun replace(ending: String, text: String) {
    head = head.dropLast(ending.length) + text
    selected = ""
  }

  override fun backspace() {
    val clusters = BreakIterator.getCharacterInstance().apply { setText(head) }
    replace(if (selected.isEmpty() && head.isNotEmpty()) head.drop(clusters.preceding(head.length)) else "", "")
  }

  override fun enter() = insert("\n")
}

fun entitlementIn(step: Step) =
  step["isPro"]?.let { Entitlement(it == "true", step["checkedAt"]?.toLong() ?: 0, step["expiresAt"]?.toLong()) }

class PretendServices : Services {
  override var now = 0L
  override var entitlement: Entitlement? = null
  override var languages: Languages? = null
  override var chosenTargets = emptyMap<String, String>()
  val checks = mutableListOf<(Entitlement?) -> Unit>()
  val replies = mutableListOf<(Outcome) -> Unit>()
  val sent = mutableListOf<String>()
  val saved = mutableListOf<String>()

  override fun checkEntitlement(done: (Entitlement?) -> Unit) { checks += done }

  override fun translate(request: Request, done: (Outcome) -> Unit) {
    sent += "${request.source}>${request.target}:${request.text}"
    replies += done
  }

  override fun save(request: Request, translation: Translation) { saved += "${request.text}=${translation.text}" }
}

class Keyboard {
  private val field = PretendField()
  private val services = PretendServices()
  private val typing = Typing(field)
  private val translator = Translator(field, services)

  fun take(step: Step) {
    when (step["do"]) {
      "share" -> {
        services.entitlement = entitlementIn(step)
        services.languages = step["source"]?.let { Languages(it, step.getValue("targets").split(",")) }
      }
      "focus" -> {
        field.step = step
        field.fill(step)
        typing.start("letters")
        translator.fieldChanged()
      }
      "edit" -> field.fill(step)
      "wait" -> services.now += step.getValue("ms").toLong()
      "press" -> for (key in step.getValue("keys").split(" ")) {
        translator.willType()
        typing.press(key, services.now)
      }
      "translate" -> translator.translate()
      "undo" -> translator.undo()
      "chip" -> translator.nextTarget()
      "confirm" -> services.checks.removeFirstOrNull()?.let { done ->
        services.entitlement = entitlementIn(step) ?: services.entitlement
        done(entitlementIn(step))
      }
      "reply" -> services.replies.removeFirstOrNull()?.invoke(
        step["notice"]?.let(Notice::valueOf) ?: Translation(step.getValue("text"), null, "online", "basic" in step)
      )
    }
  }

  fun state() = mapOf(
    "text" to field.head + (if (field.selected.isEmpty()) "|" else "[${field.selected}]") + field.tail,
    "notice" to translator.notice?.name.orEmpty(),
    "locked" to translator.isLocked,
    "canUndo" to translator.canUndo,
    "target" to translator.target.orEmpty(),
    "shift" to typing.shift.name.lowercase(),
    "page" to typing.page,
    "sent" to services.sent.joinToString("; "),
    "saved" to services.saved.joinToString("; "),
    "notices" to Notice.entries.joinToString(" "),
  )
}

fun main() {
  var keyboard = Keyboard()
  for (line in generateSequence(::readLine)) {
    val step = line.split("&").map { it.split("=") }.associate { it[0] to URLDecoder.decode(it[1], "UTF-8") }
    if (step["do"] == "restart") keyboard = Keyboard() else keyboard.take(step)
    println(keyboard.state().entries.joinToString("&") { "${it.key}=${URLEncoder.encode("${it.value}", "UTF-8")}" })
  }
}

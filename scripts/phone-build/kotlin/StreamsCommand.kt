package app.tuckaway.devicemedia

import java.io.File

/** Usage: `hash SOURCE` or `copy SOURCE OFFSET LENGTH DESTINATION APPEND`. */
fun main(args: Array<String>) {
  File(args[1]).inputStream().use { source ->
    when (args[0]) {
      "hash" -> {
        val digest = hashStream(source, onChunk = {})
        print("${digest.sha256} ${digest.sizeBytes}")
      }

      "copy" -> copyRange(
        source,
        offset = args[2].toLong(),
        length = args[3].toLong(),
        destination = File(args[4]),
        append = args[5].toBooleanStrict(),
        onChunk = {}
      )
    }
  }
}

package app.tuckaway.devicemedia

import java.io.File

/** Usage: `hash SOURCE` or `copy SOURCE OFFSET LENGTH DESTINATION`. */
fun main(args: Array<String>) {
  File(args[1]).inputStream().use { source ->
    when (args[0]) {
      "hash" -> {
        val digest = hashStream(source, onChunk = {})
        print("${digest.sha256} ${digest.sizeBytes}")
      }

      "copy" -> copyRange(source, args[2].toLong(), args[3].toLong(), File(args[4]), onChunk = {})
    }
  }
}

import app.tuckaway.fileprovider.cloud.CloudClient
import app.tuckaway.fileprovider.cloud.CloudException
import app.tuckaway.fileprovider.cloud.DownloadCache
import app.tuckaway.fileprovider.cloud.Listing
import app.tuckaway.fileprovider.cloud.ListingLoader
import com.google.gson.Gson
import java.io.ByteArrayOutputStream
import java.io.File
import java.util.concurrent.CountDownLatch
import kotlin.concurrent.thread

private class Options(
  val apiUrl: String,
  val token: String,
  val cacheDirectory: String,
  val pageSize: Int,
  val capacityBytes: Long
)

/** Usage: COMMAND DOCUMENT_ID OPTIONS_JSON. Prints the result, or `{"failure": ...}`, as JSON. */
fun main(args: Array<String>) {
  val (command, documentId, optionsJson) = args
  val result = try {
    runCommand(command, documentId, Gson().fromJson(optionsJson, Options::class.java))
  } catch (error: CloudException) {
    mapOf("failure" to error.failure)
  }
  System.out.write(Gson().toJson(result).encodeToByteArray())
}

private fun runCommand(command: String, documentId: String, options: Options): Any {
  val client = CloudClient(options.apiUrl, options.token, options.pageSize)
  val cache = DownloadCache(client, File(options.cacheDirectory), options.capacityBytes)
  return when (command) {
    "list" -> collectListings(client, documentId)
    "query" -> client.getDocument(documentId)
    "open" -> mapOf("path" to cache.getContent(documentId).path)
    "thumbnail" -> saveThumbnail(client, documentId, File(options.cacheDirectory, "thumbnail"))
    "cancel" -> cancelDownload(client, documentId)
    "evict" -> cache.evictDocument(documentId)
    else -> error("Unknown command: $command")
  }
}

/** Queries as the system picker does: once, and again after a notification. */
private fun collectListings(client: CloudClient, folderId: String): List<Listing> {
  val notification = CountDownLatch(1)
  val loader = ListingLoader(
    client,
    executor = { task -> thread(block = task::run) },
    onLoaded = { notification.countDown() }
  )
  val firstListing = loader.getListing(folderId)
  if (!firstListing.isLoading) return listOf(firstListing)
  notification.await()
  return listOf(firstListing, loader.getListing(folderId))
}

private fun saveThumbnail(client: CloudClient, documentId: String, file: File): Any {
  file.outputStream().use { client.downloadThumbnail(documentId, it) }
  return mapOf("path" to file.path)
}

/** Interrupts the download when its first chunk arrives. */
private fun cancelDownload(client: CloudClient, documentId: String): Any {
  val output = object : ByteArrayOutputStream() {
    override fun write(bytes: ByteArray, offset: Int, length: Int) {
      super.write(bytes, offset, length)
      Thread.currentThread().interrupt()
    }
  }
  val error = runCatching { client.downloadContent(documentId, output) }.exceptionOrNull()
  return mapOf("isInterrupted" to (error is InterruptedException), "sizeBytes" to output.size())
}

"""The external systems that the server uses. Tests and the dev entry replace some of them."""

from dataclasses import dataclass

from cryptography import x509

from app.adapters.app_store_receipt_verifier import AppStoreReceiptVerifier
from app.adapters.converters.sandbox import SandboxedConverter
from app.adapters.event_bus import RedisEventBus
from app.adapters.job_queue import CeleryJobQueue, JobQueue, create_celery
from app.adapters.mailer import Mailer, SmtpMailer
from app.adapters.object_store import ObjectStore
from app.adapters.object_store_factory import create_object_store
from app.adapters.receipt_verifier import ReceiptVerifier
from app.settings import Settings


@dataclass(frozen=True)
class Adapters:
    object_store: ObjectStore
    mailer: Mailer
    job_queue: JobQueue
    event_bus: RedisEventBus
    converter: SandboxedConverter
    receipt_verifier: ReceiptVerifier | None


def create_adapters(settings: Settings) -> Adapters:
    return Adapters(
        object_store=create_object_store(settings.storage_url),
        mailer=SmtpMailer(settings.smtp_url, sender=settings.mail_sender),
        job_queue=CeleryJobQueue(create_celery(settings)),
        event_bus=RedisEventBus(settings.redis_url, namespace=settings.redis_namespace),
        converter=SandboxedConverter(),
        receipt_verifier=create_receipt_verifier(settings),
    )


def create_receipt_verifier(settings: Settings) -> ReceiptVerifier | None:
    certificate_path = settings.app_store_root_certificate
    if certificate_path is None:
        return None
    sandbox_environments = ["Sandbox"] if settings.app_store_accept_sandbox else []
    return AppStoreReceiptVerifier(
        root_certificate=x509.load_der_x509_certificate(certificate_path.read_bytes()),
        bundle_id=settings.app_store_bundle_id,
        environments=["Production", *sandbox_environments],
    )

"""Sets an account's plan without a purchase: `python -m app.plans.set_plan EMAIL PLAN`."""

import argparse
from collections.abc import Sequence

from sqlalchemy.orm import Session

from app.database import create_database_engine
from app.plans.service import grant_plan
from app.plans.tiers import QUOTA_BYTES_BY_PRODUCT_ID
from app.settings import DatabaseSettings, load_settings
from app.users.service import lock_email


def main(argv: Sequence[str] | None = None) -> None:
    parser = argparse.ArgumentParser(description="Grant a plan. A larger purchase still applies.")
    parser.add_argument("email", type=lambda value: value.strip().lower())
    parser.add_argument("plan", choices=["free", *QUOTA_BYTES_BY_PRODUCT_ID])
    arguments = parser.parse_args(argv)

    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    with Session(engine, expire_on_commit=False) as session, session.begin():
        user = lock_email(session, arguments.email)
        if user is not None:
            grant_plan(session, user.id, None if arguments.plan == "free" else arguments.plan)
    engine.dispose()
    if user is None:
        raise SystemExit(f"No account has email={arguments.email}.")
    print(f"{user.email}: plan={user.plan}, quota_bytes={user.quota_bytes}")


if __name__ == "__main__":
    main()

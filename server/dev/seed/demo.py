"""A padel club in mid-season and a small tennis group."""

import random
from datetime import date, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import delete, exists, select, update
from tzlocal import get_localzone_name

from dev.clock import AdjustableClock
from dev.fakes import Fakes
from dev.seed.accounts import create_confirmed_user, read_demo_accounts
from dev.seed.chat import seed_conversations
from dev.seed.season import SeasonSimulator
from dev.settings import build_dev_settings
from upcourt.domain.enums import AssignRule, PlayType, RsvpAnswer, SeriesFormat, Sport
from upcourt.domain.recurrence import get_weekday
from upcourt.models.accounts import User
from upcourt.models.groups import Membership
from upcourt.models.notifications import Delivery, Notification
from upcourt.schemas.groups import GroupRequest
from upcourt.schemas.series import CreateSeriesRequest
from upcourt.schemas.venues import VenueRequest
from upcourt.services.context import Context, open_transaction
from upcourt.services.groups.groups import create_group
from upcourt.services.groups.joining import join_group
from upcourt.services.groups.venues import create_venue
from upcourt.services.runtime import Runtime

TIME_ZONE = get_localzone_name() or "UTC"
RANDOM_SEED = 7

PADEL_GROUP = GroupRequest(
    name="Riverside Padel", sport=Sport.PADEL, description="Friendly weeknight doubles, all levels."
)
TENNIS_GROUP = GroupRequest(name="Oak Hill Tennis", sport=Sport.TENNIS)
RIVERSIDE_CLUB = VenueRequest(
    name="Riverside Club", address_text="14 Mill Lane", lat=51.4613, lng=-0.3037, court_count=4
)
NORTH_PARK = VenueRequest(name="North Park", address_text="2 Park Road", court_count=2)
OAK_HILL = VenueRequest(name="Oak Hill Courts", address_text="80 Oak Hill Avenue", court_count=6)


async def seed_empty_database(database_url: str) -> None:
    fakes = Fakes()
    runtime = Runtime(build_dev_settings(database_url), fakes.build_gateways())
    try:
        async with open_transaction(runtime) as context:
            if not await context.db.scalar(select(exists(User.id))):
                await _seed_demo(context, fakes.clock)
    finally:
        await runtime.close_connections()


async def _seed_demo(context: Context, clock: AdjustableClock) -> None:
    demo = read_demo_accounts()
    users = [
        await create_confirmed_user(context, account.email, account.display_name, demo.password)
        for account in demo.accounts
    ]
    padel = await _create_group(context, clock, PADEL_GROUP, users)
    for account, member in zip(demo.accounts, padel.members.values(), strict=True):
        member.is_sub = account.role == "sub"
        member.ranking_points = 100 if account.role == "player" else 0
    await _seed_mixer(padel)
    await _seed_ladder(padel)
    await seed_conversations(padel)
    await _seed_singles(await _create_group(context, clock, TENNIS_GROUP, users[:6]))

    # The demo's past counts as delivered, and all but its last week as read.
    current_time = context.get_current_time()
    await context.db.execute(delete(Delivery))
    await context.db.execute(
        update(Notification)
        .where(Notification.created_at < current_time - timedelta(weeks=1))
        .values(read_at=current_time)
    )


async def _create_group(
    context: Context, clock: AdjustableClock, request: GroupRequest, users: list[User]
) -> SeasonSimulator:
    group = await create_group(context, users[0].id, request)
    members = {}
    for user in users:
        joined = await join_group(context, user.id, group.invite_code)
        members[user.id] = await context.db.get_one(Membership, joined.my_member_id)
    return SeasonSimulator(context, clock, random.Random(RANDOM_SEED), members)


async def _seed_ladder(season: SeasonSimulator) -> None:
    """Four weeks are played. The fifth is in three days and has two open spots."""
    venue = await create_venue(season.context, season.captain.group_id, RIVERSIDE_CLUB)
    first_date = _get_today(season) + timedelta(days=3, weeks=-4)
    events = await season.create_events(
        CreateSeriesRequest(
            name="Club Ladder",
            format=SeriesFormat.LADDER,
            play_type=PlayType.DOUBLES,
            assign_rule=AssignRule.RANKING,
            venue_id=venue.id,
            courts=3,
            weeks=10,
            first_date=first_date,
            weekday=get_weekday(first_date),
            start_time=time(19),
            time_zone=TIME_ZONE,
        )
    )
    for event in events[:4]:
        await season.play_event(event)
    await season.store_answers(events[4], season.regulars[1:11], RsvpAnswer.IN)
    await season.store_answers(events[4], season.regulars[11:13], RsvpAnswer.OUT)
    await season.store_answers(events[5], season.regulars[2:8], RsvpAnswer.IN)


async def _seed_mixer(season: SeasonSimulator) -> None:
    """The latest results await approval. The next event is published and has a waitlist."""
    venue = await create_venue(season.context, season.captain.group_id, NORTH_PARK)
    first_date = _get_today(season) + timedelta(days=5, weeks=-2)
    events = await season.create_events(
        CreateSeriesRequest(
            name="Social Mixer",
            format=SeriesFormat.ROUND_ROBIN,
            play_type=PlayType.DOUBLES,
            assign_rule=AssignRule.ROTATION,
            venue_id=venue.id,
            courts=2,
            weeks=6,
            first_date=first_date,
            weekday=get_weekday(first_date),
            start_time=time(20),
            time_zone=TIME_ZONE,
        )
    )
    await season.play_event(events[0])
    await season.play_event(events[1], is_approved=False)
    await season.store_answers(events[2], season.regulars[:10], RsvpAnswer.IN)
    await season.publish_courts(events[2])
    await season.store_answers(events[3], [season.captain], RsvpAnswer.OUT)


async def _seed_singles(season: SeasonSimulator) -> None:
    """Two weeks are played, and the courts of the third are published."""
    venue = await create_venue(season.context, season.captain.group_id, OAK_HILL)
    first_date = _get_today(season) + timedelta(days=1, weeks=-2)
    events = await season.create_events(
        CreateSeriesRequest(
            name="Singles League",
            format=SeriesFormat.ROUND_ROBIN,
            play_type=PlayType.SINGLES,
            assign_rule=AssignRule.ROTATION,
            venue_id=venue.id,
            courts=3,
            weeks=5,
            first_date=first_date,
            weekday=get_weekday(first_date),
            start_time=time(10),
            time_zone=TIME_ZONE,
        )
    )
    for event in events[:2]:
        await season.play_event(event)
    await season.store_answers(events[2], season.regulars, RsvpAnswer.IN)
    await season.publish_courts(events[2])


def _get_today(season: SeasonSimulator) -> date:
    return season.clock.get_current_time().astimezone(ZoneInfo(TIME_ZONE)).date()

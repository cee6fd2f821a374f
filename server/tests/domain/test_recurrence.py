from datetime import UTC, date, datetime, time

from upcourt.domain.recurrence import convert_to_utc, generate_start_times, get_weekday


def test_get_weekday_counts_from_sunday():
    assert get_weekday(date(2027, 1, 10)) == 0


def test_generate_start_times_keeps_local_time_across_clock_change():
    start_times = generate_start_times(date(2027, 3, 23), time(19), "Europe/London", week_count=2)

    assert start_times == [
        datetime(2027, 3, 23, 19, tzinfo=UTC),
        datetime(2027, 3, 30, 18, tzinfo=UTC),
    ]


def test_convert_to_utc_moves_skipped_local_time_forward():
    start_time = convert_to_utc(date(2027, 3, 28), time(1, 30), "Europe/London")

    assert start_time == datetime(2027, 3, 28, 1, 30, tzinfo=UTC)

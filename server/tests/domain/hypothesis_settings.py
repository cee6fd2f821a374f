from hypothesis import HealthCheck, settings

# The deadline and the speed check are off, so that no result depends on machine load.
seeded_settings = settings(
    derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)

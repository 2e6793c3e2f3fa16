from sceneway.sync.pulled_scripts import MAX_PAGE_TEXT_LENGTH, MAX_PATCH_TEXT_LENGTH


def test_script_created_after_since_comes_whole(script, pull):
    script.push(1, "Four.")

    [pulled] = pull()["scripts"]

    assert (pulled["version"], pulled["fountain"], pulled["patches"]) == (2, "Four.", None)


def test_known_script_comes_as_patches(create_script, pull):
    script = create_script("One.")
    script.push(1, "Two.")

    [pulled] = pull(since=1)["scripts"]

    assert pulled["fountain"] is None
    assert pulled["patches"] == [
        {"baseVersion": 1, "patch": [{"start": 0, "end": 4, "text": "Two."}]}
    ]


def test_large_patches_are_left_to_a_push(script, pull):
    script.push(1, "x" * (MAX_PATCH_TEXT_LENGTH + 1))

    assert pull(since=1)["scripts"][0]["patches"] is None


def test_current_device_receives_nothing(script, pull):
    page = pull(since=1)

    assert (page["version"], page["hasMore"], page["scripts"]) == (1, False, [])


def test_script_arrives_in_the_page_of_its_creation(create_script, pull):
    first = create_script()
    second = create_script("x" * MAX_PAGE_TEXT_LENGTH)
    third = create_script()
    first.push(1, "Four.")

    first_page = pull()
    second_page = pull(since=first_page["version"])

    assert [each["id"] for each in first_page["scripts"]] == [first.id, second.id]
    assert [each["id"] for each in second_page["scripts"]] == [third.id, first.id]
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


def test_since_beyond_the_counter_restarts_every_device(script, pull):
    epoch = pull()["epoch"]

    ahead_page = pull(since=9, epoch=epoch)
    other_page = pull(since=1, epoch=epoch)

    assert ahead_page["epoch"] == other_page["epoch"] != epoch
    assert len(ahead_page["scripts"]) == len(other_page["scripts"]) == 1


def test_negative_since_is_refused(pull):
    assert pull(since=-1)["code"] == "invalid_request"

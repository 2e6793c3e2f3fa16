from sceneway.sync.patches import apply_patches, compute_checksum, invert_patch


def test_offsets_count_utf16_code_units():
    assert apply_patches("🎬 go", [[{"start": 3, "end": 5, "text": "வா"}]]) == "🎬 வா"


def test_checksum_is_the_crc32_check_value():
    assert compute_checksum("123456789") == 0xCBF43926


def test_inverse_patch_restores_the_base():
    patch = [{"start": 0, "end": 2, "text": "Take one"}, {"start": 5, "end": 5, "text": " 🎬"}]

    assert apply_patches("🎬 go", [patch, invert_patch("🎬 go", patch)]) == "🎬 go"

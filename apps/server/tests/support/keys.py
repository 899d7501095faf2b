from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat


def encode_private_key(private_key):
    """Return the key as PKCS #8 PEM, the format in which Apple and Google issue keys."""
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())

# PENDING(accounts)
from fastapi import APIRouter

router = APIRouter()
